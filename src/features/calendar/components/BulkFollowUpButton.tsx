import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import { Button } from "shared/components/Button";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { filterByKind } from "store/calendar/items";
import { usePendingItems } from "../hooks/use-calendar-items";
import { useFollowUpMenu } from "../hooks/use-follow-up-menu";
import { createBulkFollowUpDraft } from "../utils/drafts";

const LABEL = "Remind me if anyone doesn’t reply";

export const BulkFollowUpButton = ({ batchId, body }: { batchId: string; body: string }) => {
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormat();
  const size = useIsCompactHeight() ? "small" : "regular";
  const followUpMenu = useFollowUpMenu();
  const followUp = filterByKind(usePendingItems(), "follow_up").find(
    ({ bulk_batch_id }) => bulk_batch_id === batchId
  );

  if (followUp) {
    return (
      <Button
        size={size}
        variant="accent"
        icon={BellRing}
        label={`Follow-up · ${formatDayAndTime(followUp.due_at)}`}
        onPress={() => navigation.navigate("CalendarItem", { kind: "follow_up", id: followUp.id })}
      />
    );
  }
  return (
    <Button
      size={size}
      variant="secondary"
      icon={Bell}
      label={LABEL}
      onPress={() =>
        followUpMenu.create(LABEL, (time) => createBulkFollowUpDraft(batchId, body, time))
      }
    />
  );
};
