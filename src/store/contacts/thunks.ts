import { v4 as createUuid } from "uuid";
import type { AppThunk } from "../types";
import { addressBookChanged } from "./address-book-slice";
import {
  MAX_EXPORT_FILE_BYTES,
  parseExportFile,
  serializeExportFile,
  type ExportFileError
} from "./export-file";
import {
  groupAdded,
  groupMembersAdded,
  organizerImported,
  preferencesChanged,
  recordsAdded
} from "./organizer-slice";
import { createIdentity, findSharedNumbers } from "./relink";
import { selectContacts, selectContactsByKey } from "./selectors";
import type { ContactPreferences, ContactRecord, Organizer } from "./types";

const EXPORT_FILE_NAME = "kithline-contacts.json";

const DEFAULT_PREFERENCES: ContactPreferences = {
  isFavorite: false,
  note: "",
  keepInTouch: null,
  linkedAccount: null,
  rejectedUserId: null
};

export const requestAddressBookAccess =
  (): AppThunk =>
  async (dispatch, _getState, { addressBook }) => {
    await addressBook.requestAccess();
    dispatch(addressBookChanged());
  };

export const extendAddressBookAccess =
  (): AppThunk =>
  async (dispatch, _getState, { addressBook }) => {
    await addressBook.presentAccessPicker();
    dispatch(addressBookChanged());
  };

/** Returns the record ids of the contacts, and creates the records that do not exist yet. */
const ensureRecords =
  (contactKeys: string[]): AppThunk<string[]> =>
  (dispatch, getState) => {
    const contactsByKey = selectContactsByKey(getState());
    const sharedNumbers = findSharedNumbers(selectContacts(getState()));
    const newRecords: ContactRecord[] = [];
    const recordIds = contactKeys
      .flatMap((key) => contactsByKey.get(key) ?? [])
      .map((contact) => {
        if (contact.record) return contact.record.id;
        const id = createUuid();
        newRecords.push({ id, ...createIdentity(contact, sharedNumbers), ...DEFAULT_PREFERENCES });
        return id;
      });
    if (newRecords.length > 0) dispatch(recordsAdded(newRecords));
    return recordIds;
  };

export const updateContact =
  (contactKey: string, changes: Partial<ContactPreferences>): AppThunk<void> =>
  (dispatch) => {
    const [recordId] = dispatch(ensureRecords([contactKey]));
    if (recordId) dispatch(preferencesChanged({ recordId, changes }));
  };

/** Returns the id of the new group. */
export const createContactGroup =
  (name: string, contactKeys: string[]): AppThunk<string> =>
  (dispatch) => {
    const group = { id: createUuid(), name, recordIds: dispatch(ensureRecords(contactKeys)) };
    dispatch(groupAdded(group));
    return group.id;
  };

export const addToContactGroup =
  (groupId: string, contactKeys: string[]): AppThunk<void> =>
  (dispatch) => {
    dispatch(groupMembersAdded({ groupId, recordIds: dispatch(ensureRecords(contactKeys)) }));
  };

export const exportOrganizer =
  (): AppThunk =>
  (_dispatch, getState, { textFiles }) =>
    textFiles.shareJson(EXPORT_FILE_NAME, serializeExportFile(getState().contactOrganizer));

/** Resolves to the imported data, to the file's error, or to null when the user cancels. */
export const importOrganizer =
  (): AppThunk<Promise<Organizer | ExportFileError | null>> =>
  async (dispatch, _getState, { textFiles }) => {
    const file = await textFiles.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_EXPORT_FILE_BYTES) return "too_large";
    const result = parseExportFile(await file.readText());
    if (typeof result !== "string") dispatch(organizerImported(result));
    return result;
  };
