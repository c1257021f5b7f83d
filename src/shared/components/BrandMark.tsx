import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useTheme } from "core/theme";
import { BRAND_MARK } from "core/theme/brand-mark";

export const BrandMark = () => {
  const { colors } = useTheme();
  const { size, cornerRadius, letterPath, strokeWidth, dot } = BRAND_MARK;
  return (
    <Svg aria-hidden width={size} height={size}>
      <Rect width={size} height={size} rx={cornerRadius} fill={colors.primary} />
      <Path
        d={letterPath}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...dot} fill={colors.brandDot} />
    </Svg>
  );
};
