export * from "./dates";
export * from "./labels";
export * from "./months";
