export * from "./dates";
export * from "./labels";
export * from "./months";
export type { Region } from "./region";
