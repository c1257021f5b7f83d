import type { PageProps } from "core/navigation/routes";
import type { CalendarItem } from "store/calendar/items";
import { ReminderEditor } from "../components/editor/ReminderEditor";
import { TodoEditor } from "../components/editor/TodoEditor";
import { FollowUpDetail } from "../components/FollowUpDetail";
import { ItemLoader } from "../components/ItemLoader";
import { MeetingDetail } from "../components/meeting/MeetingDetail";

const renderItem = (item: CalendarItem) => {
  switch (item.kind) {
    case "meeting":
      return <MeetingDetail meeting={item} />;
    case "reminder":
      return <ReminderEditor initialItem={item} />;
    case "todo":
      return <TodoEditor initialItem={item} />;
    case "follow_up":
      return <FollowUpDetail followUp={item} />;
  }
};

export const CalendarItemPage = ({ route }: PageProps<"CalendarItem">) => {
  const { kind, id } = route.params;
  return (
    <ItemLoader key={id} kind={kind} id={id} isEditor={kind === "reminder" || kind === "todo"}>
      {renderItem}
    </ItemLoader>
  );
};
