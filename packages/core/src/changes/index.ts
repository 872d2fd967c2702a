export * from "./move";
export * from "./steps";
