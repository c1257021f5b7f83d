/** Draws the icon and splash PNGs from the brand mark. Run `npx tsx assets/generate-icons.ts`. */
import { chromium } from "@playwright/test";
import { findChromium } from "../e2e/support/environment";
import { BRAND_MARK } from "../src/core/theme/brand-mark";
import { darkColors, lightColors, type Colors } from "../src/core/theme/colors";

const { size, cornerRadius, letterPath, strokeWidth, dot } = BRAND_MARK;

const drawLetter = (letterColor: string, dotColor: string) =>
  `<path d="${letterPath}" fill="none" stroke="${letterColor}" stroke-width="${strokeWidth}"
     stroke-linecap="round" stroke-linejoin="round"/>
   <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${dotColor}"/>`;

const drawTile = (colors: Colors, radius: number) =>
  `<rect width="${size}" height="${size}" rx="${radius}" fill="${colors.primary}"/>` +
  drawLetter(colors.onPrimary, colors.brandDot);

const coloredLetter = drawLetter(lightColors.onPrimary, lightColors.brandDot);
const whiteLetter = drawLetter(lightColors.onPrimary, lightColors.onPrimary);

// `margin` is in the mark's units. Android shows only the middle two thirds of an adaptive icon.
const IMAGES = [
  { name: "icon", pixels: 1024, margin: 0, shapes: drawTile(lightColors, 0) },
  { name: "adaptive-icon", pixels: 1024, margin: 15, shapes: coloredLetter },
  { name: "adaptive-icon-monochrome", pixels: 1024, margin: 15, shapes: whiteLetter },
  { name: "notification-icon", pixels: 96, margin: -10, shapes: whiteLetter },
  { name: "splash-light", pixels: 512, margin: 0, shapes: drawTile(lightColors, cornerRadius) },
  { name: "splash-dark", pixels: 512, margin: 0, shapes: drawTile(darkColors, cornerRadius) }
];

const generateIcons = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixels, margin, shapes } of IMAGES) {
    const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(" ");
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position:fixed;inset:0">${shapes}</svg>`
    );
    await page.screenshot({ path: `${__dirname}/${name}.png`, omitBackground: true });
  }
  await browser.close();
};

void generateIcons();
