import { useMemo } from "react";
import { useToday } from "shared/hooks/use-current-time";
import { selectKeepInTouchContacts, selectLastTalkedTimes } from "store/contacts/selectors";
import type { AppContact } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { formatOverdueText, getDueDay } from "../utils/keep-in-touch";

export type DueContact = { contact: AppContact; text: string };

/** The people whom the user is due to talk to today, one entry per account. */
export const useKeepInTouchDue = (): DueContact[] => {
  const contacts = useAppSelector(selectKeepInTouchContacts);
  const lastTalkedTimes = useAppSelector(selectLastTalkedTimes);
  const today = useToday();

  return useMemo(() => {
    const dueByUserId = new Map<string, DueContact>();
    for (const contact of contacts) {
      const setting = contact.record?.keepInTouch;
      const lastTalkedAt = lastTalkedTimes[contact.account.userId];
      if (setting && getDueDay(setting, lastTalkedAt) <= today) {
        const text = formatOverdueText(contact.name, lastTalkedAt, today);
        dueByUserId.set(contact.account.userId, { contact, text });
      }
    }
    return [...dueByUserId.values()];
  }, [contacts, lastTalkedTimes, today]);
};
