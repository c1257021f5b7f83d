import { isolateBidirectionalText } from "shared/utils/text";
import type { ConversationPreview } from "store/conversations/preview";

type PreviewText = Pick<ConversationPreview, "senderName" | "text">;

// Some text engines take a line's direction from its first letter, even an isolated one.
const LEFT_TO_RIGHT_MARK = "\u200e";

/** A right-to-left name stays before its colon. */
export const getSenderPrefix = (senderName: string | null): string =>
  senderName ? `${LEFT_TO_RIGHT_MARK}${isolateBidirectionalText(senderName)}: ` : "";

export const getPreviewLine = ({ senderName, text }: PreviewText): string =>
  getSenderPrefix(senderName) + text;

type Row = {
  title: string;
  unreadCount: number;
  preview: ConversationPreview;
  time: string;
  isMuted: boolean;
  isPinned: boolean;
  isOnline: boolean;
};

/** What a screen reader says for a row, including the states that only an icon shows. */
export const getChatRowLabel = ({ title, unreadCount, preview, time, ...flags }: Row): string =>
  [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    preview.kind === "draft" && "draft",
    getPreviewLine(preview),
    preview.status === "failed" ? "not sent" : preview.status,
    time,
    flags.isOnline && "online",
    flags.isMuted && "muted",
    flags.isPinned && "pinned"
  ]
    .filter(Boolean)
    .join(", ");
