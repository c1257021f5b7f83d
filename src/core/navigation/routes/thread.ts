export type ThreadRoutes = {
  /** With `sequence` or `messageId`, the thread opens at that message. */
  Thread: { conversationId: string; messageId?: string; sequence?: number };
  Forward: { conversationId: string; messageId: string };
  PhotoViewer: { conversationId: string; messageId: string };
};
