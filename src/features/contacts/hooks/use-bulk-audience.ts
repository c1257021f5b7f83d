import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";
import type { RootRoutes } from "core/navigation/routes";
import { createAccount, createUserContact, getUserContactKey } from "store/contacts/build-contacts";
import { selectContactsByKey } from "store/contacts/selectors";
import { selectAllConversations } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectProfile } from "store/profiles/selectors";
import { createBulkAudience, type BulkAudience } from "../utils/bulk-audience";

type EditableAudience = BulkAudience & { removeRecipient: (userId: string) => void };

export const useBulkAudience = ({
  contactKeys,
  userIds
}: RootRoutes["BulkComposer"]): EditableAudience => {
  const contactsByKey = useAppSelector(selectContactsByKey);
  const profiles = useAppSelector(
    (state) => (userIds ?? []).flatMap((userId) => selectProfile(state, userId) ?? []),
    shallowEqual
  );
  const blockedUserIds = useAppSelector(
    (state) =>
      selectAllConversations(state).flatMap(({ blocked, peer_id }) => (blocked && peer_id) || []),
    shallowEqual
  );
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const audience = useMemo(() => {
    const keys = [...(contactKeys ?? []), ...(userIds ?? []).map(getUserContactKey)];
    const contacts = [
      ...keys.flatMap((key) => contactsByKey.get(key) ?? []),
      ...profiles.map((profile) => createUserContact(createAccount(profile)))
    ];
    return createBulkAudience(
      contacts.filter(({ account }) => !account || !removedIds.includes(account.userId)),
      blockedUserIds
    );
  }, [contactKeys, userIds, contactsByKey, profiles, removedIds, blockedUserIds]);

  return { ...audience, removeRecipient: (userId) => setRemovedIds([...removedIds, userId]) };
};
