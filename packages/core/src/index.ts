export * from "./book";
export * from "./calendar";
export * from "./stats";
export * from "./changes";
export * from "./records";
export * from "./settings";
export * from "./rereading";
export * from "./text";
