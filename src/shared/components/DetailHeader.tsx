import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, spacing } from "core/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  /** Centered. Pass `children` instead for content that starts beside the back button. */
  title?: string;
  trailing?: ReactNode;
  hasDivider?: boolean;
  onBack?: () => void;
}>;

export const DetailHeader = ({ title, trailing, hasDivider = true, onBack, children }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCentered = !children;

  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <View style={isCentered && styles.balanced}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? navigation.goBack} />
      </View>
      <View style={isCentered ? styles.title : styles.content}>
        {children}
        {!!title && (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.trailing, isCentered && styles.balanced]}>{trailing}</View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: spacing.xs
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  balanced: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  title: { maxWidth: "56%" },
  content: { flex: 1, minWidth: 0 },
  trailing: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" }
}));
