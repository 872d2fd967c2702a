export * from "./book";
export * from "./paper";
export type { BookWords } from "./words";
