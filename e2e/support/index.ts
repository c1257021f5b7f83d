export { expect } from "@playwright/test";
export * from "./accounts";
export * from "./capture";
export * from "./chats";
export * from "./environment";
export * from "./fixtures";
export * from "./phone";
export * from "./requests";
export * from "./display";
