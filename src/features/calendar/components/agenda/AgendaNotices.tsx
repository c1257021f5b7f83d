import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { selectFailedEntries } from "store/calendar/selectors";
import { useAppSelector } from "store/hooks";
import { AlertsOffNotice } from "../AlertsOffNotice";

type Props = { hasLoadFailed: boolean; onRetry: () => void };

export const AgendaNotices = memo(function AgendaNotices({ hasLoadFailed, onRetry }: Props) {
  const navigation = useNavigation();
  const failedItem = useAppSelector((state) => selectFailedEntries(state)[0]?.payload.item);
  return (
    <>
      {hasLoadFailed && (
        <Notice
          icon={CloudOff}
          message="This month couldn’t be loaded, so some plans may be missing."
          action={{ label: "Try again", onPress: onRetry }}
          style={styles.notice}
        />
      )}
      {failedItem && (
        <Notice
          tone="error"
          message={`Your change to “${failedItem.title}” wasn’t saved.`}
          action={{
            label: "Review",
            onPress: () =>
              navigation.navigate("CalendarItem", { kind: failedItem.kind, id: failedItem.id })
          }}
          style={styles.notice}
        />
      )}
      <AlertsOffNotice style={styles.notice} />
    </>
  );
});

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs }
});
