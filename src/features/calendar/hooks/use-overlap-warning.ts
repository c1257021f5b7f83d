import { useDateFormat } from "shared/hooks/use-date-format";
import { getDayOf, getMonthOf } from "../utils/days";
import { formatOverlaps } from "../utils/labels";
import { findOverlaps, type TimeRange } from "../utils/meetings";
import { useMonthItems } from "./use-calendar-items";

/** Compares with the viewer's own calendar only, which is all that the phone has. */
export const useOverlapWarning = (meeting: TimeRange & { id: string }): string | null => {
  const format = useDateFormat();
  const { items } = useMonthItems(getMonthOf(getDayOf(meeting.starts_at)));
  return formatOverlaps(findOverlaps(items, meeting), format);
};
