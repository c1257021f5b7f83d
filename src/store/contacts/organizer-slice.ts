import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { accountsDeleted } from "./actions";
import { mergeOrganizers, mergeRecords, replaceRecordIds } from "./merge-organizer";
import type {
  ContactGroup,
  ContactIdentity,
  ContactPreferences,
  ContactRecord,
  Organizer
} from "./types";

type GroupMembers = { groupId: string; recordIds: string[] };

const initialState: Organizer = { records: [], groups: [] };

const findById = <T extends { id: string }>(items: T[], id: string) =>
  items.find((item) => item.id === id);

/** Groups, favorites, notes and Keep in touch settings. They never leave the phone. */
export const organizerSlice = createSlice({
  name: "contactOrganizer",
  initialState,
  reducers: {
    recordsAdded: (state, { payload }: PayloadAction<ContactRecord[]>) => {
      state.records = [...current(state.records), ...payload];
    },
    preferencesChanged: (
      state,
      { payload }: PayloadAction<{ recordId: string; changes: Partial<ContactPreferences> }>
    ) => {
      const record = findById(state.records, payload.recordId);
      if (record) Object.assign(record, payload.changes);
    },
    recordsRelinked: (state, { payload }: PayloadAction<Record<string, ContactIdentity>>) => {
      state.records = current(state.records).map((record) => ({
        ...record,
        ...payload[record.id]
      }));
    },
    recordsMerged: (state, { payload }: PayloadAction<{ targetId: string; sourceId: string }>) => {
      const target = findById(state.records, payload.targetId);
      const source = findById(state.records, payload.sourceId);
      if (!target || !source) return;
      Object.assign(target, mergeRecords(current(target), current(source)));
      state.records = state.records.filter((record) => record.id !== source.id);
      for (const group of state.groups) {
        group.recordIds = replaceRecordIds(group.recordIds, new Map([[source.id, target.id]]));
      }
    },
    groupAdded: (state, { payload }: PayloadAction<ContactGroup>) => {
      state.groups.push(payload);
    },
    groupRenamed: (state, { payload }: PayloadAction<{ groupId: string; name: string }>) => {
      const group = findById(state.groups, payload.groupId);
      if (group) group.name = payload.name;
    },
    groupDeleted: (state, { payload: groupId }: PayloadAction<string>) => {
      state.groups = state.groups.filter((group) => group.id !== groupId);
    },
    groupMembersAdded: (state, { payload }: PayloadAction<GroupMembers>) => {
      const group = findById(state.groups, payload.groupId);
      if (group) group.recordIds = [...new Set([...group.recordIds, ...payload.recordIds])];
    },
    groupMembersRemoved: (state, { payload }: PayloadAction<GroupMembers>) => {
      const group = findById(state.groups, payload.groupId);
      const removedIds = new Set(payload.recordIds);
      if (group) group.recordIds = group.recordIds.filter((id) => !removedIds.has(id));
    },
    organizerImported: (state, { payload }: PayloadAction<Organizer>) => {
      Object.assign(state, mergeOrganizers(current(state), payload));
    }
  },
  extraReducers: (builder) =>
    builder.addCase(accountsDeleted, (state, { payload: userIds }) => {
      for (const record of state.records) {
        const userId = record.linkedAccount?.userId;
        if (userId && userIds.includes(userId)) record.linkedAccount = null;
      }
    })
});

export const {
  recordsAdded,
  preferencesChanged,
  recordsRelinked,
  recordsMerged,
  groupAdded,
  groupRenamed,
  groupDeleted,
  groupMembersAdded,
  groupMembersRemoved,
  organizerImported
} = organizerSlice.actions;
