export const SPOKEN_LEVELS = [
  "no entry",
  "tasks or a score",
  "a sentence",
  "a sentence, a score and tasks",
] as const;
