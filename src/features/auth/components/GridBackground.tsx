import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from "react-native-svg";
import { useTheme } from "core/theme";

const CELL_SIZE = 32;
const HEIGHT = 240;

/** Faint ruled lines that fade out behind the brand mark. */
export const GridBackground = () => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} style={styles.grid}>
      <Defs>
        <Pattern id="cell" x={3} width={CELL_SIZE} height={CELL_SIZE} patternUnits="userSpaceOnUse">
          <Path d={`M0.5 ${CELL_SIZE}V0.5H${CELL_SIZE}`} fill="none" stroke={colors.divider} />
        </Pattern>
        <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} fill="url(#cell)" />
      <Rect width="100%" height={HEIGHT} fill="url(#fade)" />
    </Svg>
  );
};

const styles = StyleSheet.create({
  grid: { position: "absolute", top: 0, left: 0, pointerEvents: "none" }
});
