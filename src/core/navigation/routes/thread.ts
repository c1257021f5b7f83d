export type ThreadRoutes = {
  Thread: { conversationId: string; messageId?: string; sequence?: number };
};
