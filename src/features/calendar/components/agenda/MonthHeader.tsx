import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { COMPACT_FONT_SCALE, spacing } from "core/theme";
import { Chip } from "shared/components/Chip";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { parseDate } from "shared/utils/date-format";
import type { Month } from "../../utils/days";

/** Below this width, "September 2027" does not fit beside the buttons. */
const MIN_WIDTH_FOR_FULL_NAME = 340;

type Props = { month: Month; onPressToday: () => void; onMove: (monthCount: number) => void };

export const MonthHeader = ({ month, onPressToday, onMove }: Props) => {
  const weekStart = useDateFormat().getStartOfWeek(month);
  const { width, fontScale } = useWindowDimensions();
  const titleFormat = width / fontScale < MIN_WIDTH_FOR_FULL_NAME ? "MMM yyyy" : "MMMM yyyy";
  return (
    <>
      <View style={styles.controls}>
        <Text
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.fill}
        >
          {parseDate(month).toFormat(titleFormat)}
        </Text>
        <Chip label="Today" onPress={onPressToday} />
        <IconButton
          icon={ChevronLeft}
          iconSize={20}
          label="Previous month"
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ChevronRight}
          iconSize={20}
          label="Next month"
          onPress={() => onMove(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            weight="medium"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.fill}
          >
            {weekStart.plus({ days: index }).toFormat("ccc").charAt(0)}
          </Text>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs
  },
  // The grid below has the library's horizontal padding of 5.
  weekdays: { flexDirection: "row", paddingHorizontal: 5, paddingVertical: spacing.sm },
  fill: { flex: 1 }
});
