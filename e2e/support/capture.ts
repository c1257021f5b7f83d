import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_SETTLE_ATTEMPTS = 6;

/** Animations run in JavaScript, so the only sign that one has ended is two equal frames. */
const saveSettledScreenshot = async (page: Page, path: string): Promise<void> => {
  let previous = await page.screenshot({ caret: "hide" });
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({ path, caret: "hide" });
    if (current.equals(previous)) return;
    previous = current;
  }
};

const findSeriousViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`)
    );
};

/** Saves the current screen in both themes as screenshots/<name>-<theme>.png, and scans it. */
export const captureScreen = async (
  page: Page,
  name: string,
  options: { small?: boolean } = {}
): Promise<void> => {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveSettledScreenshot(page, `screenshots/${name}-${colorScheme}.png`);
    expect.soft(await findSeriousViolations(page), `${name} (${colorScheme})`).toEqual([]);
    if (options.small) {
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveSettledScreenshot(page, `screenshots/${name}-${colorScheme}-small.png`);
      await page.setViewportSize(STANDARD_VIEWPORT);
    }
  }
};
