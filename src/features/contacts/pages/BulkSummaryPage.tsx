import { ScrollView, StyleSheet, View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { BulkFollowUpButton } from "features/calendar/components/BulkFollowUpButton";
import { getErrorMessage } from "shared/api";
import type { BulkRecipientPublic } from "shared/api/generated";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { ErrorState } from "shared/components/ErrorState";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { selectInvitees } from "store/contacts/selectors";
import { useAppSelector } from "store/hooks";
import { BulkResult } from "../components/BulkResult";
import { BulkStatusRow } from "../components/BulkStatusRow";
import { InviteeList } from "../components/InviteeList";
import { useBulkBatch } from "../hooks/use-bulk-batch";

const isAwaitingReply = ({ status }: BulkRecipientPublic) =>
  status !== "replied" && status !== "failed";

export const BulkSummaryPage = ({ navigation, route }: PageProps<"BulkSummary">) => {
  const { batchId } = route.params;
  const { data: batch, error, isFetching, refetch } = useBulkBatch(batchId);
  const invitees = useAppSelector((state) => selectInvitees(state, batchId));

  return (
    <Screen>
      <DetailHeader title="Bulk message" />
      {!batch && !error && <SkeletonRows />}
      {!batch && error && (
        <ErrorState
          title="Couldn’t load this message"
          message={getErrorMessage(error)}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {batch && (
        <>
          <ScrollView>
            <BulkResult batch={batch} />
            {batch.recipients.length > 0 && <SectionHeader title="On the app" />}
            {batch.recipients.map((recipient) => (
              <BulkStatusRow key={recipient.user_id} recipient={recipient} />
            ))}
            <InviteeList invitees={invitees ?? []} />
          </ScrollView>
          <View style={styles.footer}>
            {batch.recipients.some(isAwaitingReply) && (
              <BulkFollowUpButton batchId={batchId} body={batch.body} />
            )}
            <Button label="Done" onPress={navigation.goBack} />
          </View>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg }
});
