export * from "./api-context";
export * from "./api-error";
export * from "./error-messages";
export type { Client as ApiClient } from "./generated/client";
