/** The geometry of the logo, shared by the `BrandMark` component and the icon generator. */
export const BRAND_MARK = {
  size: 56,
  cornerRadius: 14,
  letterPath: "M20 15V41M37 17L25 28L37 39",
  strokeWidth: 5,
  dot: { cx: 37, cy: 17, r: 5 }
} as const;
