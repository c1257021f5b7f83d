import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { getMessageForCode } from "shared/api";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { isSourcedItem } from "store/calendar/items";
import { selectFirstFailure } from "store/calendar/selectors";
import { discardFailedWrites, recreateItem, retryFailedWrites } from "store/calendar/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";

const ERROR_MESSAGES = {
  not_found: "It was deleted, or its chat is no longer available.",
  time_in_past: "Its time has passed.",
  end_not_after_start: "Its times were changed on another phone.",
  meeting_shared: "It was shared from another phone, so its chat can’t change.",
  recipient_blocked: "Unblock this person to invite them.",
  conversation_read_only: "This chat can no longer get invitations."
};

type Props = { itemId: string; onDiscard?: () => void };

export const FailedWriteNotice = ({ itemId, onDiscard }: Props) => {
  const dispatch = useAppDispatch();
  const failure = useAppSelector((state) => selectFirstFailure(state, itemId));
  if (!failure) return null;
  const reason = failure.errorCode ? getMessageForCode(failure.errorCode, ERROR_MESSAGES) : "";

  const shouldRecreate = failure.errorCode === "not_found" && isSourcedItem(failure.payload.item);
  const discardChange = () => {
    dispatch(discardFailedWrites(itemId));
    onDiscard?.();
  };

  return (
    <View style={styles.container}>
      <Notice tone="error" message={`Your change wasn’t saved. ${reason}`.trim()} />
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="secondary"
          label="Discard change"
          onPress={discardChange}
          style={styles.button}
        />
        <Button
          size="small"
          label={shouldRecreate ? "Save as new" : "Try again"}
          onPress={() =>
            dispatch(shouldRecreate ? recreateItem(itemId) : retryFailedWrites(itemId))
          }
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 }
});
