import { StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { BulkFollowUpButton } from "features/calendar/components/BulkFollowUpButton";
import { getErrorMessage } from "shared/api";
import type { BulkRecipientPublic } from "shared/api/generated";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { ErrorState } from "shared/components/ErrorState";
import { FormScreen } from "shared/components/FormScreen";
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

  const header = <DetailHeader title="Bulk message" />;

  if (!batch) {
    return (
      <Screen>
        {header}
        {error ? (
          <ErrorState
            title="Couldn’t load this message"
            message={getErrorMessage(error)}
            isRetrying={isFetching}
            onRetry={refetch}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {batch.recipients.some(isAwaitingReply) && (
        <BulkFollowUpButton batchId={batchId} body={batch.body} />
      )}
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <FormScreen header={header} footer={footer} contentStyle={styles.content}>
      <BulkResult batch={batch} />
      {batch.recipients.length > 0 && <SectionHeader title="On the app" />}
      {batch.recipients.map((recipient) => (
        <BulkStatusRow key={recipient.user_id} recipient={recipient} />
      ))}
      <InviteeList invitees={invitees ?? []} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({ content: { padding: 0, gap: 0 } });
