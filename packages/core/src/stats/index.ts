export * from "./grid";
export * from "./grid-paths";
export * from "./summaries";
export * from "./streaks";
export * from "./weeks";
export * from "./years";
