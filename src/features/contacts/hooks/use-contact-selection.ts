import { useCallback, useMemo, useState } from "react";
import { useServices } from "core/services";
import { selectContacts } from "store/contacts/selectors";
import type { Contact } from "store/contacts/types";
import { useAppSelector } from "store/hooks";

export type ContactSelection = {
  keys: ReadonlySet<string>;
  /** The selected keys whose contacts still exist, in list order. */
  contactKeys: string[];
  toggle: (key: string) => void;
  setSelected: (contacts: Contact[], isSelected: boolean) => void;
  clear: () => void;
};

export const useContactSelection = (initialKeys: string[] = []): ContactSelection => {
  const { haptics } = useServices();
  const contacts = useAppSelector(selectContacts);
  const [keys, setKeys] = useState<ReadonlySet<string>>(() => new Set(initialKeys));

  const toggle = useCallback(
    (key: string) => {
      haptics.play("selection");
      setKeys((previous) => {
        const next = new Set(previous);
        if (!next.delete(key)) next.add(key);
        return next;
      });
    },
    [haptics]
  );

  const setSelected = (changedContacts: Contact[], isSelected: boolean) => {
    haptics.play("selection");
    const next = new Set(keys);
    for (const { key } of changedContacts) {
      if (isSelected) next.add(key);
      else next.delete(key);
    }
    setKeys(next);
  };

  const clear = useCallback(() => setKeys(new Set()), []);

  const contactKeys = useMemo(
    () => contacts.filter(({ key }) => keys.has(key)).map(({ key }) => key),
    [contacts, keys]
  );

  return { keys, contactKeys, toggle, setSelected, clear };
};
