import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import Send from "lucide-react-native/icons/send";
import { StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { PersonRow } from "shared/components/PersonRow";
import { Screen } from "shared/components/Screen";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useBulkHistory } from "../hooks/use-bulk-history";

export const BulkHistoryPage = ({ navigation }: PageProps<"BulkHistory">) => {
  const history = useBulkHistory();
  const { formatDayAndTime } = useDateFormat();
  const startBatch = () => navigation.navigate("BulkRecipients");

  const renderBody = () => {
    if (history.isPending) return <SkeletonRows />;
    if (!history.data) {
      return (
        <ErrorState
          title="Couldn’t load bulk messages"
          isRetrying={history.isFetching}
          onRetry={history.refetch}
        />
      );
    }
    if (history.data.length === 0) {
      return (
        <EmptyState
          icon={Send}
          title="No bulk messages yet"
          message="Write once and send to up to 50 people, each in their own chat."
          action={{ label: "Choose people", onPress: startBatch }}
        />
      );
    }
    return (
      <FlashList
        data={history.data}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <PersonRow
            id="bulk"
            name={item.body.replace(/\s+/g, " ")}
            icon={Send}
            subtitle={`Sent to ${item.sent_count}/${item.recipient_count} · ${formatDayAndTime(item.created_at)}`}
            onPress={() => navigation.navigate("BulkSummary", { batchId: item.id })}
          />
        )}
        ListFooterComponent={
          <Notice
            message={history.isFetchNextPageError ? "Couldn’t load older messages." : null}
            action={{ label: "Try again", onPress: history.fetchNextPage }}
            style={styles.notice}
          />
        }
      />
    );
  };

  return (
    <Screen>
      <DetailHeader
        title="Bulk messages"
        trailing={<IconButton icon={Plus} label="New bulk message" onPress={startBatch} />}
      />
      {renderBody()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  notice: { margin: spacing.gutter }
});
