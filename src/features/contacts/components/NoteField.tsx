import { useRef, useState } from "react";
import { TextField } from "shared/components/TextField";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { countCodePoints } from "shared/utils/text";
import { updateContact } from "store/contacts/thunks";
import type { Contact } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";

const MAX_NOTE_LENGTH = 4_000;
const SAVE_DELAY_MS = 400;

const isTooLong = (note: string) => countCodePoints(note) > MAX_NOTE_LENGTH;

export const NoteField = ({ contact }: { contact: Contact }) => {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<string | null>(null);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraftTooLong = isTooLong(draft ?? "");
  useDiscardGuard(isDraftTooLong);

  // Each save rebuilds the contact list, so it waits for a pause. Leaving does not cancel it.
  const changeNote = (note: string) => {
    setDraft(note);
    if (isTooLong(note)) return;
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(
      () => dispatch(updateContact(contact.key, { note })),
      SAVE_DELAY_MS
    );
  };

  return (
    <TextField
      label="Private note"
      placeholder="Birthday, how you met, what to ask next time…"
      hint="Saved on this phone. Only you can see it."
      multiline
      error={isDraftTooLong ? "This note is too long. Shorten it to save it." : undefined}
      characterLimit={MAX_NOTE_LENGTH}
      value={draft ?? contact.record?.note ?? ""}
      onChangeText={changeNote}
    />
  );
};
