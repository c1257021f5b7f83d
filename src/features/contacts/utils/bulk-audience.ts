import type { Invitee } from "store/contacts/activity-slice";
import { isAppContact } from "store/contacts/build-contacts";
import type { AppContact, Contact } from "store/contacts/types";

export const MAX_BULK_RECIPIENTS = 50;

export type BulkAudience = {
  recipients: AppContact[];
  invitees: Invitee[];
  blocked: AppContact[];
  /** Contacts whose number moved to another account. They get nothing until it is accepted. */
  unconfirmed: Contact[];
};

/** Each account gets one message, however many selected contacts lead to it. */
export const createBulkAudience = (
  contacts: Contact[],
  blockedUserIds: string[] = []
): BulkAudience => {
  const recipientsByUserId = new Map<string, AppContact>();
  for (const contact of contacts.filter(isAppContact)) {
    const { userId } = contact.account;
    if (!recipientsByUserId.has(userId)) recipientsByUserId.set(userId, contact);
  }
  const appContacts = [...recipientsByUserId.values()];
  const isBlocked = ({ account }: AppContact) => blockedUserIds.includes(account.userId);
  return {
    recipients: appContacts.filter((contact) => !isBlocked(contact)),
    blocked: appContacts.filter(isBlocked),
    invitees: contacts
      .filter(({ account, changedMatch, isSelf }) => !account && !changedMatch && !isSelf)
      .map(({ key, name }) => ({ key, name })),
    unconfirmed: contacts.filter(({ changedMatch }) => changedMatch)
  };
};
