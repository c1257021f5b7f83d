export type { OwnProfile, ProfilePublic as Profile } from "./generated";
import type { ProfilePublic as Profile } from "./generated";
export type MemberRole = "admin" | "member";
export type Presence = { user_id: string; online: boolean; last_seen_at: string | null };
export type SystemEvent = {
  type:
    | "group_created"
    | "group_renamed"
    | "group_photo_changed"
    | "group_photo_removed"
    | "members_added"
    | "member_removed"
    | "member_left"
    | "admin_granted"
    | "admin_revoked"
    | "call_missed";
  actor_id: string | null;
  user_ids: string[];
  title: string | null;
  call_media: "audio" | "video" | null;
};
export type Quote = Pick<Message, "id" | "sequence" | "sender_id" | "kind" | "body">;
export type Message = {
  id: string;
  conversation_id: string;
  sender_id: string | null;
  client_id: string;
  sequence: number;
  revision: number;
  kind: "text" | "photo" | "system" | "meeting";
  body: string;
  created_at: string;
  edited_at: string | null;
  deleted: boolean;
  forwarded: boolean;
  reply_to_id: string | null;
  quote: Quote | null;
  reactions: { emoji: string; user_ids: string[] }[];
  photo: { path: string; width: number; height: number } | null;
  system_event: SystemEvent | null;
  meeting_id: string | null;
  bulk_batch_id: string | null;
  receipts_excluded: boolean;
};
export type MessagePage = {
  items: Message[];
  next_cursor: number | null;
  profiles: Profile[];
  revision: number;
  joined_sequence: number;
  has_older: boolean;
  has_newer: boolean;
};
export type Conversation = {
  id: string;
  kind: "direct" | "group";
  title: string | null;
  avatar_path: string | null;
  created_by: string | null;
  created_at: string;
  peer_id: string | null;
  member_count: number;
  profiles: Profile[];
  last_message: Message | null;
  last_message_at: string;
  last_sequence: number;
  revision: number;
  joined_sequence: number;
  last_read_sequence: number;
  unread_count: number;
  delivered_sequence: number;
  read_sequence: number;
  role: MemberRole;
  muted: boolean;
  pinned_at: string | null;
  archived: boolean;
  read_only: boolean;
  blocked: boolean;
  stranger: boolean;
};
export type ConversationDetail = Conversation & {
  members: { profile: Profile; role: MemberRole; joined_at: string }[];
};
