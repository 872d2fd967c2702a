import { msg } from "@lingui/core/macro";

export const SPOKEN_LEVELS = [
  msg`no entry`,
  msg`tasks or a score`,
  msg`a sentence`,
  msg`a sentence, a score and tasks`,
] as const;
