export * from "./book";
export * from "./calendar";
export * from "./figures";
export * from "./records";
export * from "./rereading";
export * from "./text";
