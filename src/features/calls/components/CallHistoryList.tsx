import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Phone from "lucide-react-native/icons/phone";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import type { CallHistoryEntry } from "shared/api/generated";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { Notice } from "shared/components/Notice";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useCallHistory } from "../hooks/use-call-history";
import { CallHistoryRow } from "./CallHistoryRow";

// A new call is prepended, and has to appear instead of pushing the viewport down.
const KEEP_SCROLL_OFFSET = { disabled: true };

type Props = { isMissedOnly: boolean; onPressNew: () => void };

export const CallHistoryList = ({ isMissedOnly, onPressNew }: Props) => {
  const history = useCallHistory(isMissedOnly);
  const listRef = useRef<FlashListRef<CallHistoryEntry>>(null);
  useScrollToTop(listRef);
  const refetchHistory = () => void history.refetch();

  if (history.isPending) return <SkeletonRows avatarSize={48} />;
  if (!history.data) {
    return (
      <ErrorState
        title="Couldn’t load calls"
        onRetry={refetchHistory}
        isRetrying={history.isFetching}
      />
    );
  }
  if (history.data.length === 0) {
    return isMissedOnly ? (
      <EmptyState
        icon={PhoneMissed}
        title="No missed calls"
        message="Calls you didn’t answer will be here, ready to call back."
      />
    ) : (
      <EmptyState
        icon={Phone}
        title="No calls yet"
        message="Call a friend or a whole group, with or without video."
        action={{ label: "Start a call", onPress: onPressNew }}
      />
    );
  }

  return (
    <>
      <Notice
        message={history.isError ? "This list may be out of date." : null}
        action={{ label: "Try again", onPress: refetchHistory }}
        style={styles.notice}
      />
      <FlashList
        ref={listRef}
        data={history.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CallHistoryRow entry={item} />}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        onEndReached={() => {
          if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md }
});
