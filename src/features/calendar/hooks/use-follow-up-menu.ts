import type { DateTime } from "luxon";
import { useDateFormat } from "shared/hooks/use-date-format";
import { showToast } from "shared/utils/toast";
import type { FollowUp } from "store/calendar/items";
import { formatInstant } from "../utils/days";
import { useSaveItem } from "./use-save-item";
import { useTimeMenu } from "./use-time-menu";

type FollowUpMenu = {
  create: (title: string, createDraft: (time: DateTime) => FollowUp) => void;
  reschedule: (followUp: FollowUp) => void;
};

export const useFollowUpMenu = (): FollowUpMenu => {
  const showTimeMenu = useTimeMenu();
  const saveItem = useSaveItem();
  const { formatDayAndTime } = useDateFormat();

  const saveFollowUp = (followUp: FollowUp, stored?: FollowUp) => {
    saveItem(followUp, stored);
    showToast(`Follow-up set · ${formatDayAndTime(followUp.due_at)}`, { tone: "success" });
  };

  return {
    create: (title, createDraft) => showTimeMenu(title, (time) => saveFollowUp(createDraft(time))),
    reschedule: (followUp) =>
      showTimeMenu("Change time", (time) =>
        saveFollowUp({ ...followUp, due_at: formatInstant(time) }, followUp)
      )
  };
};
