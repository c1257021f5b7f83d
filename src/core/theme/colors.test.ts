import type { ColorName } from "./colors";
import { darkTheme, lightTheme } from "./theme";

const MIN_CONTRAST = 4.5;

const getLuminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);

const getContrast = (first: string, second: string) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_ON_SURFACE: [ColorName, ColorName][] = [
  ["placeholder", "background"],
  ["textMuted", "surfaceStrong"],
  ["text", "highlight"],
  ["onPrimary", "primary"],
  ["accentOnPrimary", "primary"],
  ["onBadge", "badge"],
  ["accent", "accentSurface"],
  ["error", "surface"],
  ["error", "errorSurface"],
  ["warning", "warningSurface"],
  ["success", "successSurface"]
];

describe.each([lightTheme, darkTheme])("the $scheme theme", ({ colors, avatarTints }) => {
  it.each(TEXT_ON_SURFACE)("keeps %s readable on %s", (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(avatarTints)("keeps initials readable on $fill", ({ text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
