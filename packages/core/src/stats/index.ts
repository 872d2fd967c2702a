export * from "./grid";
export * from "./grid-layout";
export * from "./scores";
export * from "./summaries";
export * from "./streaks";
export * from "./trends";
export * from "./years";
