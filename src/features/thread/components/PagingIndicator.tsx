import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, useTheme } from "core/theme";
import { TextButton } from "shared/components/TextButton";
import type { PageLoader } from "../hooks/use-page-loader";

/** Keeps its height in every state, so the rows next to it do not move. */
export const PagingIndicator = ({
  hasMore,
  hasFailed,
  loadPage
}: PageLoader & { hasMore: boolean }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.indicator}>
      {hasMore &&
        (hasFailed ? (
          <TextButton label="Couldn’t load more – tap to retry" size="small" onPress={loadPage} />
        ) : (
          <ActivityIndicator aria-label="Loading more messages" color={colors.textMuted} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" }
});
