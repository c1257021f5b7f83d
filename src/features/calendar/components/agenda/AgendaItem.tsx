import { memo } from "react";
import { SectionHeader } from "shared/components/SectionHeader";
import type { AgendaRow } from "../../utils/agenda-rows";
import type { Day } from "../../utils/days";
import { FollowUpRow } from "./FollowUpRow";
import { MeetingRow } from "./MeetingRow";
import { ReminderRow } from "./ReminderRow";
import { TodoRow } from "./TodoRow";

type Props = { row: AgendaRow; day: Day; today: Day };

export const AgendaItem = memo(function AgendaItem({ row, day, today }: Props) {
  switch (row.kind) {
    case "heading":
      return <SectionHeader title={row.title} />;
    case "meeting":
      return <MeetingRow meeting={row} day={day} />;
    case "reminder":
      return <ReminderRow reminder={row} />;
    case "todo":
      return <TodoRow todo={row} today={today} />;
    case "follow_up":
      return <FollowUpRow followUp={row} />;
  }
});
