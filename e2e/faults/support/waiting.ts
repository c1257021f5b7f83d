import { expect } from "@playwright/test";

const WAIT_TIMEOUT_MS = 120_000;

export const waitUntil = (message: string, isTrue: () => boolean | Promise<boolean>) =>
  expect.poll(isTrue, { message, intervals: [100], timeout: WAIT_TIMEOUT_MS }).toBe(true);

/** Any request can fail by reusing a keep-alive connection just as the server closes it. */
export const retryUntilSuccess = (action: () => Promise<unknown>) =>
  expect(action).toPass({ intervals: [1_000, 2_000, 5_000], timeout: WAIT_TIMEOUT_MS });
