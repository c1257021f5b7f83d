import type { Invitee } from "store/contacts/activity-slice";
import type { Contact } from "store/contacts/types";

export const MAX_BULK_RECIPIENTS = 50;
export const MAX_BULK_BODY_LENGTH = 1_000;

export type BulkAudience = { recipientIds: string[]; invitees: Invitee[] };

/** Each account gets one message, however many selected contacts lead to it. */
export const createBulkAudience = (contacts: Contact[]): BulkAudience => ({
  recipientIds: [...new Set(contacts.flatMap(({ account }) => account?.userId ?? []))],
  invitees: contacts
    .filter(({ account, isSelf }) => !account && !isSelf)
    .map(({ key, name }) => ({ key, name }))
});
