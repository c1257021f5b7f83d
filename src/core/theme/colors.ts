export const lightColors = {
  background: "#FFFFFF",
  surface: "#FAFAFA",
  surfaceStrong: "#F4F4F5",
  /** Drawers, which sit above the screen. */
  surfaceRaised: "#FFFFFF",
  text: "#1A1A1E",
  textSecondary: "#3F3F46",
  textMuted: "#51525C",
  placeholder: "#70707B",
  border: "#D1D1D6",
  divider: "#E4E4E7",
  primary: "#1A1A1E",
  onPrimary: "#FFFFFF",
  accent: "#004EEB",
  accentSurface: "#EFF4FF",
  accentOnPrimary: "#84ADFF",
  error: "#D92D20",
  errorSurface: "#FFFBFA",
  warning: "#B54708",
  warningSurface: "#FFFAEB",
  success: "#067647",
  successSurface: "#DCFAE6",
  /** Behind a search match. */
  highlight: "#FEDF89",
  badge: "#D92D20",
  onBadge: "#FFFFFF",
  online: "#19B269",
  brandDot: "#528BFF",
  backdrop: "#00000080",
  /** Behind full-screen photos and video, and the text on top of them. */
  media: "#000000",
  onMedia: "#FFFFFF",
  transparent: "transparent"
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#131316",
  surface: "#1A1A1E",
  surfaceStrong: "#26272B",
  surfaceRaised: "#1A1A1E",
  text: "#FAFAFA",
  textSecondary: "#D1D1D6",
  textMuted: "#A0A0AB",
  placeholder: "#94949F",
  border: "#3F3F46",
  divider: "#26272B",
  primary: "#F4F4F5",
  onPrimary: "#1A1A1E",
  accent: "#84ADFF",
  accentSurface: "#14213D",
  accentOnPrimary: "#004EEB",
  error: "#F97066",
  errorSurface: "#2D1413",
  warning: "#FDB022",
  warningSurface: "#2E1E0B",
  success: "#47CD89",
  successSurface: "#0B3D27",
  highlight: "#7A4A0B"
};

export type AvatarTint = { fill: string; text: string };
export type AvatarTints = readonly [AvatarTint, ...AvatarTint[]];

export const lightAvatarTints: AvatarTints = [
  { fill: "#D1E0FF", text: "#0040C1" },
  { fill: "#DCFAE6", text: "#067647" },
  { fill: "#FEF0C7", text: "#93370D" },
  { fill: "#FFE4E8", text: "#A11043" },
  { fill: "#EBE9FE", text: "#5925DC" },
  { fill: "#CCFBEF", text: "#125D56" }
];

export const darkAvatarTints: AvatarTints = [
  { fill: "#102A63", text: "#B2CCFF" },
  { fill: "#0B3D27", text: "#ABEFC6" },
  { fill: "#4E2A09", text: "#FEDF89" },
  { fill: "#51122A", text: "#FECDD6" },
  { fill: "#2E1C6B", text: "#D9D6FE" },
  { fill: "#0D3B38", text: "#99F6E0" }
];
