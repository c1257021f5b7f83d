import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { SearchField } from "shared/components/SearchField";
import { TextButton } from "shared/components/TextButton";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { useIsOnScreen } from "../hooks/use-is-on-screen";

type Props = { query: string; onChangeQuery: (query: string) => void; onClose: () => void };

export const SearchHeader = ({ query, onChangeQuery, onClose }: Props) => {
  const styles = useStyles();
  useBackHandler(useIsOnScreen(), onClose);
  return (
    <View style={styles.header}>
      <SearchField
        autoFocus
        placeholder="Search this chat"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      <TextButton label="Done" onPress={onClose} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingRight: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  field: { flex: 1 }
}));
