import { DateTime } from "luxon";
import type { PageProps } from "core/navigation/routes";
import { ReminderEditor } from "../components/editor/ReminderEditor";
import { useNewItem } from "../hooks/use-new-item";
import { formatDay } from "../utils/days";
import { getDefaultTime } from "../utils/default-times";
import { createReminderDraft } from "../utils/drafts";

export const NewReminderPage = ({ route }: PageProps<"NewReminder">) => {
  const { day } = route.params;
  const editorProps = useNewItem(day, (ownerId) => {
    const now = DateTime.now();
    // A reminder cannot be in the past, so an earlier day starts from today.
    const firstDay = day && day > formatDay(now) ? day : undefined;
    return createReminderDraft(ownerId, getDefaultTime(firstDay, now));
  });
  return <ReminderEditor {...editorProps} />;
};
