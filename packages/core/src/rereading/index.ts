export * from "./marks";
export * from "./on-this-day";
export * from "./originals";
export * from "./random-day";
export * from "./search";
export * from "./terms";
export * from "./used-titles";
