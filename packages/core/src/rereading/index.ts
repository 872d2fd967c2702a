export * from "./marks";
export * from "./on-this-day";
export * from "./search";
export * from "./used-titles";
