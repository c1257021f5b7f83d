import type { CDPSession, Page } from "@playwright/test";

export const STANDARD_DISPLAY = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_DISPLAY = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const LARGE_DISPLAY = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

// The browser ignores maxFontSizeMultiplier, so this is the largest scale that all text follows.
// Avatars are hidden from screen readers, and their initials never scale.
const LARGE_TEXT_STYLE = `
  html { text-size-adjust: 130% }
  [aria-hidden="true"] { text-size-adjust: 100% }`;

// An override lasts only as long as the session that set it.
const sessions = new WeakMap<Page, CDPSession>();

/** Sets the viewport, and the safe area that a status bar and a home indicator leave. */
export const setDisplay = async (
  page: Page,
  { insets, ...size }: typeof STANDARD_DISPLAY
): Promise<void> => {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(size);
};

/** Runs `action` with enlarged text, which Chromium supports only with `isMobile`. */
export const runWithLargeText = async (page: Page, action: () => Promise<void>): Promise<void> => {
  const style = await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await action();
  await style.evaluate((element: Element) => element.remove());
};
