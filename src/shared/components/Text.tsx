import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import {
  fontFamily,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant
} from "core/theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

export const Text = ({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...props
}: TextProps) => {
  const { colors } = useTheme();
  // A one-line name in a right-to-left script would otherwise move away from its avatar.
  const textAlign = align ?? (props.numberOfLines === 1 ? "left" : undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign },
        weight && { fontFamily: fontFamily[weight] },
        style
      ]}
    />
  );
};
