import { createDeviceContact } from "testing/contacts";
import { createContactsStore } from "testing/contacts-store";
import { MAX_EXPORT_FILE_BYTES, serializeExportFile } from "./export-file";
import { selectContactGroups, selectGroupMembers } from "./selectors";
import { createContactGroup, exportOrganizer, importOrganizer } from "./thunks";

const dan = createDeviceContact("Dan", "(202) 555-0143");

const importText = async (text: string | null) => {
  const { store, services } = await createContactsStore({ contacts: [{ ...dan, id: "new-id" }] });
  services.textFiles.pickedText = text;
  const result = await store.dispatch(importOrganizer());
  return { result, state: store.getState() };
};

it("imports an exported group on a phone with other device ids", async () => {
  const { store, services } = await createContactsStore({ contacts: [dan] });
  const groupId = store.dispatch(createContactGroup("Hiking", ["device:id-Dan"]));
  await store.dispatch(exportOrganizer());

  const { state } = await importText(services.textFiles.shareJson.mock.lastCall?.[1] ?? null);

  expect(selectGroupMembers(state, groupId)).toMatchObject([{ deviceId: "new-id" }]);
});

it("resolves to null when the file picker is cancelled", async () => {
  expect((await importText(null)).result).toBeNull();
});

it("refuses a valid file that exceeds the size limit", async () => {
  const groups = [{ id: "hiking", name: "Hiking", recordIds: [] }];
  const text = serializeExportFile({ records: [], groups }).padEnd(MAX_EXPORT_FILE_BYTES + 1);

  const { result, state } = await importText(text);

  expect(result).toBe("too_large");
  expect(selectContactGroups(state)).toEqual([]);
});
