import type { LucideIcon } from "lucide-react-native";
import { useTheme, type ColorName } from "core/theme";

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number };

/** Decorative: the control or text around it carries the accessible name. */
export const Icon = ({ icon: Glyph, size = 20, color = "text", strokeWidth = 2 }: Props) => {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={strokeWidth} />;
};
