export * from "./grid";
export * from "./summaries";
export * from "./streaks";
export * from "./weeks";
export * from "./years";
