import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import {
  LARGE_DISPLAY,
  SMALL_DISPLAY,
  STANDARD_DISPLAY,
  runWithLargeText,
  setDisplay
} from "./display";

const MAX_SETTLE_ATTEMPTS = 6;
const FRAMES_BETWEEN_ATTEMPTS = 8;

const waitForFrames = (page: Page, frameCount: number): Promise<void> =>
  page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);

/** Animations run in JavaScript, so the only sign that one has ended is two equal frames. */
const saveSettledScreenshot = async (page: Page, path: string): Promise<void> => {
  let previous = await page.screenshot({ caret: "hide" });
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await waitForFrames(page, FRAMES_BETWEEN_ATTEMPTS);
    const current = await page.screenshot({ path, caret: "hide" });
    if (current.equals(previous)) return;
    previous = current;
  }
};

const findSeriousViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // expo-checkbox's browser version adds an input that takes no label; a phone has none.
    .exclude('[role="checkbox"]:has(> input)')
    // The screen behind a drawer is hidden from screen readers, and a phone has no Tab key.
    .disableRules(["aria-hidden-focus", "scrollable-region-focusable"])
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`)
    );
};

const saveOtherLayouts = async (page: Page, pathPrefix: string): Promise<void> => {
  await setDisplay(page, SMALL_DISPLAY);
  await saveSettledScreenshot(page, `${pathPrefix}-small.png`);
  await setDisplay(page, LARGE_DISPLAY);
  await saveSettledScreenshot(page, `${pathPrefix}-large.png`);
  await setDisplay(page, STANDARD_DISPLAY);
  await runWithLargeText(page, () => saveSettledScreenshot(page, `${pathPrefix}-large-text.png`));
};

/**
 * Saves the current screen in both themes as screenshots/<name>-<theme>.png, and scans it.
 * `allLayouts` adds a small display, a large display and large text.
 */
export const captureScreen = async (
  page: Page,
  name: string,
  options: { allLayouts?: boolean } = {}
): Promise<void> => {
  for (const colorScheme of ["dark", "light"] as const) {
    const pathPrefix = `screenshots/${name}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await saveSettledScreenshot(page, `${pathPrefix}.png`);
    expect.soft(await findSeriousViolations(page), `${name} (${colorScheme})`).toEqual([]);
    if (options.allLayouts) await saveOtherLayouts(page, pathPrefix);
  }
};
