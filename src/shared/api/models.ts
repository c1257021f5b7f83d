export type {
  ConversationDetail,
  ConversationPublic as Conversation,
  LastMessage,
  MemberRole,
  MessagePage,
  MessagePublic as Message,
  OwnProfile,
  PresencePublic as Presence,
  ProfilePublic as Profile,
  QuotePublic as Quote,
  SystemEvent
} from "./generated";
