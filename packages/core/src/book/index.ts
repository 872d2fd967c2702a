export * from "./book";
export * from "./paper";
