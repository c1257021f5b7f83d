import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page
} from "@playwright/test";
import { STANDARD_DISPLAY, setDisplay } from "./display";
import { signIn } from "./phone";

type PhoneOptions = BrowserContextOptions & {
  /** Runs before the app loads: install a clock, a route or a stand-in's initial state here. */
  prepare?: (page: Page) => Promise<unknown>;
};

type Fixtures = {
  /** Opens the app in a browser context of its own, signed in when `account` is given. */
  openPhone: (
    account?: { email: string; password: string },
    options?: PhoneOptions
  ) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (account, { prepare, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await setDisplay(page, STANDARD_DISPLAY);
      await prepare?.(page);
      await page.goto("/");
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  }
});
