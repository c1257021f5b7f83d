import { useMemo, useState } from "react";
import { selectContactGroups, selectContacts } from "store/contacts/selectors";
import type { Contact, ContactGroup } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { ALL_FILTER, filterContacts, isBuiltInFilter } from "../utils/list-items";
import { createContactSearch } from "../utils/search";

export type ContactListState = {
  query: string;
  setQuery: (query: string) => void;
  prepareIndex: () => void;
  filter: string;
  setFilter: (filter: string) => void;
  /** The group that `filter` names, if any. */
  group: ContactGroup | undefined;
  /** The contacts that match both `query` and `filter`. */
  contacts: Contact[];
};

export const useContactList = (): ContactListState => {
  const allContacts = useAppSelector(selectContacts);
  const groups = useAppSelector(selectContactGroups);
  const [query, setQuery] = useState("");
  const [chosenFilter, setFilter] = useState(ALL_FILTER);

  const group = groups.find(({ id }) => id === chosenFilter);
  // The chosen group may have been deleted on another screen.
  const filter = group || isBuiltInFilter(chosenFilter) ? chosenFilter : ALL_FILTER;

  const { findContacts, prepareIndex } = useMemo(
    () => createContactSearch(allContacts),
    [allContacts]
  );
  const contacts = useMemo(
    () => filterContacts(findContacts(query), filter, groups),
    [findContacts, query, filter, groups]
  );

  return { query, setQuery, prepareIndex, filter, setFilter, group, contacts };
};
