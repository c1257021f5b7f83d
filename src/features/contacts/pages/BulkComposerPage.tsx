import { CommonActions } from "@react-navigation/native";
import { FormikProvider } from "formik";
import Send from "lucide-react-native/icons/send";
import { StyleSheet, View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import { FormTextField } from "shared/components/FormTextField";
import { Notice } from "shared/components/Notice";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useRequestForm } from "shared/hooks/use-request-form";
import { BulkRecipientList } from "../components/BulkRecipientList";
import { useBulkAudience } from "../hooks/use-bulk-audience";
import { useSendBulkBatch } from "../hooks/use-send-bulk-batch";
import { getRecipientCountError, getSendErrorMessage } from "../utils/bulk-errors";
import { bulkMessageSchema, MAX_BULK_BODY_LENGTH } from "../utils/schemas";

export const BulkComposerPage = ({ navigation, route }: PageProps<"BulkComposer">) => {
  const audience = useBulkAudience(route.params);
  const sendBatch = useSendBulkBatch();
  const { formatTime } = useDateFormat();

  // Leaving the summary returns to where the user started, not to the picker or this form.
  const showSummary = (batchId: string) => {
    const state = navigation.getState();
    const routes = [
      ...state.routes.filter(({ name }) => name !== "BulkRecipients" && name !== "BulkComposer"),
      { key: `BulkSummary-${batchId}`, name: "BulkSummary", params: { batchId } }
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };

  const { formik, formError, submit } = useRequestForm({
    initialValues: { body: "" },
    validationSchema: bulkMessageSchema,
    describeError: (error) => ({ message: getSendErrorMessage(error, formatTime) }),
    onSubmit: async ({ body }) => {
      const batchId = await sendBatch(audience, body.trim());
      allowLeaving();
      showSummary(batchId);
    }
  });
  const allowLeaving: () => void = useDiscardGuard(formik.dirty);

  const recipientCount = audience.recipients.length;
  const countError = getRecipientCountError(recipientCount);
  const footer = (
    <>
      <Notice tone="error" message={formError} />
      <Button
        label={`Send to ${recipientCount}`}
        icon={Send}
        disabled={countError !== null}
        isBusy={formik.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<DetailHeader title="Bulk message" />}
        footer={recipientCount > 0 && footer}
        contentStyle={styles.content}
      >
        <View style={styles.form}>
          <Notice tone="warning" message={countError} />
          {recipientCount > 0 && (
            <FormTextField
              name="body"
              label="Message"
              placeholder="Write once, send to everyone"
              hint="Each person gets it as their own chat and can’t see the others."
              multiline
              autoFocus={countError === null}
              characterLimit={MAX_BULK_BODY_LENGTH}
            />
          )}
        </View>
        <BulkRecipientList audience={audience} onRemove={audience.removeRecipient} />
      </FormScreen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  content: { padding: 0, gap: 0 },
  form: { gap: spacing.xl, padding: spacing.gutter, paddingBottom: spacing.xs }
});
