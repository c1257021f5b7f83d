export type ChatRoutes = {
  NewChat: undefined;
  NewGroup: { memberIds?: string[]; title?: string } | undefined;
  GroupInfo: { conversationId: string };
  AddMembers: { conversationId: string };
  EditGroup: { conversationId: string };
  ArchivedChats: undefined;
  BlockedPeople: undefined;
};
