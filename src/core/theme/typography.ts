export const fontFamily = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold"
} as const;

export type FontWeight = keyof typeof fontFamily;

export const typography = {
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamily.semibold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fontFamily.semibold },
  subheading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamily.semibold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fontFamily.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamily.regular }
} as const;

export type TextVariant = keyof typeof typography;
