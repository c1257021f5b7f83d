import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { useMessageActions } from "../hooks/use-message-actions";
import { useMessageSearch, type MessageSearch } from "../hooks/use-message-search";

const getStatusText = ({ results, isLoading, error, hasMore }: MessageSearch, index: number) => {
  if (error) return "Couldn’t search";
  if (isLoading) return "Searching…";
  if (results.length === 0) return "No results";
  return `${index + 1} of ${results.length}${hasMore ? "+" : ""}`;
};

type Props = { conversationId: string; query: string };

/** Steps through the results of a search, starting at the newest. */
export const SearchNavigator = ({ conversationId, query }: Props) => {
  const styles = useStyles();
  const { showMessage } = useMessageActions();
  const search = useMessageSearch({ query, conversationId });
  const [selection, setSelection] = useState({ query, index: 0 });
  const index = selection.query === query ? selection.index : 0;
  const sequence = search.results[index]?.message.sequence;
  const status = query.trim() === "" ? undefined : getStatusText(search, index);

  useAnnouncement(search.isLoading ? undefined : status);
  useEffect(() => {
    if (sequence !== undefined) showMessage(sequence);
  }, [sequence, showMessage]);

  const selectResult = (nextIndex: number) => {
    setSelection({ query, index: nextIndex });
    if (nextIndex >= search.results.length - 2) search.loadMore();
  };

  return (
    <View style={styles.bar}>
      <Text variant="label" color="textMuted" style={styles.status}>
        {status ?? "Type a word to find it in this chat"}
      </Text>
      {!!search.error && <TextButton label="Try again" size="small" onPress={search.retry} />}
      <IconButton
        icon={ChevronUp}
        label="Older result"
        disabled={index >= search.results.length - 1}
        onPress={() => selectResult(index + 1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Newer result"
        disabled={index === 0}
        onPress={() => selectResult(index - 1)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  status: { flex: 1 }
}));
