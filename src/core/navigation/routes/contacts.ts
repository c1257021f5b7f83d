export type ContactRoutes = {
  /** `contactKey` is a contact's `key`, or the result of `getUserContactKey`. */
  ContactDetail: { contactKey: string };
  ContactGroups: { isCreating?: boolean } | undefined;
  ContactGroup: { groupId: string };
  ContactGroupMembers: { groupId: string };
  BulkRecipients: undefined;
  BulkComposer: { contactKeys?: string[]; userIds?: string[] };
  BulkSummary: { batchId: string };
  BulkHistory: undefined;
};
