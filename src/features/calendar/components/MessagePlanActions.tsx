import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import MessageSquareReply from "lucide-react-native/icons/message-square-reply";
import SquareCheck from "lucide-react-native/icons/square-check";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useDrawer } from "core/drawer";
import type { Message } from "shared/api/models";
import { ListRow } from "shared/components/ListRow";
import { useToday } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { showToast } from "shared/utils/toast";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useFollowUpMenu } from "../hooks/use-follow-up-menu";
import { useSaveItem } from "../hooks/use-save-item";
import { useTimeMenu } from "../hooks/use-time-menu";
import { addDays, formatDay, type Day } from "../utils/days";
import { createMessageFollowUpDraft, createReminderDraft, createTodoDraft } from "../utils/drafts";

const FOLLOW_UP_LABEL = "Remind me if no one replies";

/** Rows for a message's long-press drawer. Each replaces the drawer with a choice of when. */
export const MessagePlanActions = ({ message }: { message: Message }) => {
  const { showMenu } = useDrawer();
  const { formatDayAndTime } = useDateFormat();
  const showTimeMenu = useTimeMenu();
  const followUpMenu = useFollowUpMenu();
  const saveItem = useSaveItem();
  const today = formatDay(useToday());
  const accountId = useAppSelector(selectAccountId) ?? "";

  const addTodo = (day: Day | null) => {
    saveItem(createTodoDraft(accountId, day, message));
    showToast("To-do added to your calendar", { tone: "success" });
  };

  const showTodoMenu = () =>
    showMenu({
      title: "Add to-do",
      actions: [
        { label: "Today", icon: Calendar, onPress: () => addTodo(today) },
        { label: "Tomorrow", icon: Sunrise, onPress: () => addTodo(addDays(today, 1)) },
        { label: "No date", icon: CalendarOff, onPress: () => addTodo(null) }
      ]
    });

  const showReminderMenu = () =>
    showTimeMenu("Remind me", (time) => {
      saveItem(createReminderDraft(accountId, time, message));
      showToast(`Reminder set · ${formatDayAndTime(time)}`, { tone: "success" });
    });

  const showFollowUpMenu = () =>
    followUpMenu.create(FOLLOW_UP_LABEL, (time) => createMessageFollowUpDraft(message, time));

  return (
    <>
      <ListRow icon={SquareCheck} title="Add to-do" onPress={showTodoMenu} />
      <ListRow icon={Bell} title="Remind me" onPress={showReminderMenu} />
      {message.sender_id === accountId && (
        <ListRow icon={MessageSquareReply} title={FOLLOW_UP_LABEL} onPress={showFollowUpMenu} />
      )}
    </>
  );
};
