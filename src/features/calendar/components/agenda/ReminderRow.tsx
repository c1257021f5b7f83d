import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import type { Reminder } from "store/calendar/items";
import { useItemSource } from "../../hooks/use-item-source";
import { Caption } from "../Caption";
import { RowBody } from "./RowBody";
import { RowLayout, RowTime } from "./RowLayout";
import { SourceButton } from "./SourceButton";

export const ReminderRow = ({ reminder }: { reminder: Reminder }) => {
  const { formatTime } = useDateFormat();
  const source = useItemSource(reminder);
  const isPast = Date.parse(reminder.remind_at) <= useNow().toMillis();
  const hasFired = isPast && reminder.fired;
  return (
    <RowLayout leading={<RowTime start={formatTime(reminder.remind_at)} />}>
      <RowBody
        item={reminder}
        icon={{ glyph: hasFired ? BellRing : Bell, color: isPast ? "textMuted" : "warning" }}
        isMuted={isPast}
      >
        {hasFired && <Caption text="Reminded" />}
        {source && <Caption icon={MessageSquare} text={source.label} />}
      </RowBody>
      {source && <SourceButton title={reminder.title} onPress={source.open} />}
    </RowLayout>
  );
};
