import type { Page } from "@playwright/test";

/** Keeps requests to `url` pending. The returned function aborts them, and every later one. */
export const holdRequests = async (page: Page, url: string | RegExp): Promise<() => void> => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
};
