import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { selectCallTitle } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { CallStatusText } from "./CallStatusText";

type Props = { hasTitle: boolean; onMinimize: () => void };

export const CallHeader = ({ hasTitle, onMinimize }: Props) => {
  const title = useAppSelector(selectCallTitle);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} label="Minimize call" onPress={onMinimize} />
      {hasTitle && (
        <View style={styles.titles}>
          <Text
            role="heading"
            weight="semibold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <CallStatusText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: spacing.sm
  },
  titles: { flex: 1, marginRight: MIN_TOUCH_SIZE }
});
