import type { CachedVersions, ConversationChanges } from "shared/api/generated";
import type {
  Conversation,
  ConversationDetail,
  Message,
  MessagePage,
  Profile
} from "shared/api/models";
import { toLastMessage } from "store/conversations/summary";

const START_TIME_MS = Date.parse("2027-01-12T09:00:00Z");

export const createProfile = (id: string, display_name = id): Profile => ({
  id,
  display_name,
  avatar_path: null,
  masked_email: `${id[0]}***@example.com`
});

/** A text from "ben" in the conversation "chat". Its ids and time follow from `sequence`. */
export const createMessage = (fields: Partial<Message> = {}): Message => {
  const { sequence = 1, conversation_id = "chat" } = fields;
  return {
    id: `${conversation_id}-message-${sequence}`,
    conversation_id,
    sender_id: "ben",
    client_id: `${conversation_id}-client-${sequence}`,
    sequence,
    revision: sequence,
    kind: "text",
    body: `Message ${sequence}`,
    created_at: new Date(START_TIME_MS + sequence * 1_000).toISOString(),
    edited_at: null,
    deleted: false,
    forwarded: false,
    reply_to_id: null,
    quote: null,
    reactions: [],
    photo: null,
    system_event: null,
    meeting_id: null,
    bulk_batch_id: null,
    receipts_excluded: false,
    ...fields
  };
};

export type ConversationFields = Partial<Omit<ConversationDetail, "last_message">> & {
  last_message?: Message | null;
};

/** The direct conversation "chat" with "ben". Its counters follow from `last_message`. */
export const createConversation = ({
  last_message,
  ...fields
}: ConversationFields = {}): ConversationDetail => ({
  id: "chat",
  kind: "direct",
  title: null,
  avatar_path: null,
  peer_id: "ben",
  member_count: 2,
  profiles: [createProfile("ben", "Ben Okafor")],
  members: [],
  last_message: last_message ? toLastMessage(last_message) : null,
  last_message_at: last_message?.created_at ?? new Date(START_TIME_MS).toISOString(),
  last_sequence: last_message?.sequence ?? 0,
  revision: last_message?.revision ?? 0,
  joined_sequence: 0,
  last_read_sequence: 0,
  unread_count: 0,
  delivered_sequence: 0,
  read_sequence: 0,
  role: "member",
  muted: false,
  pinned_at: null,
  archived: false,
  read_only: false,
  blocked: false,
  stranger: false,
  ...fields
});

/** Answers `POST /conversations/changes`. A conversation's JSON serves as its version. */
export const createConversationChanges = (
  conversations: Conversation[],
  requestBody: unknown
): ConversationChanges => {
  const { versions } = requestBody as CachedVersions;
  const items = conversations.map((conversation) => ({
    version: JSON.stringify(conversation),
    conversation
  }));
  return {
    items: items.filter(({ version }) => !versions.includes(version)),
    outdated_versions: versions.filter((version) => !items.some((item) => item.version === version))
  };
};

export const createMessagePage = (
  items: Message[],
  fields: Partial<MessagePage> = {}
): MessagePage => ({
  items,
  next_cursor: null,
  profiles: [createProfile("ben", "Ben Okafor")],
  revision: Math.max(0, ...items.map(({ revision }) => revision)),
  joined_sequence: 0,
  has_older: false,
  has_newer: false,
  ...fields
});
