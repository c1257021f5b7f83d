import type { Message, SystemEvent } from "shared/api/models";
import { isolateBidirectionalText } from "shared/utils/text";
import { selectDisplayName } from "../profiles/selectors";
import { selectAccountId } from "../session/selectors";
import type { RootState } from "../types";

const MAX_LISTED_NAME_COUNT = 3;
const MAX_SUMMARY_LENGTH = 200;

type Viewer = { accountId: string | null; getName(userId: string | null): string };

const joinNames = (names: string[]): string => {
  const listed =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, 2), `${names.length - 2} others`]
      : names;
  return [listed.slice(0, -1).join(", "), listed.at(-1)].filter(Boolean).join(" and ");
};

export const getSystemLineText = (event: SystemEvent, { accountId, getName }: Viewer): string => {
  const isOwn = event.actor_id === accountId;
  const actor = isOwn ? "You" : isolateBidirectionalText(getName(event.actor_id));
  const otherIds = event.user_ids.filter((userId) => userId !== accountId);
  const targets = joinNames([
    ...(otherIds.length < event.user_ids.length ? ["you"] : []),
    ...otherIds.map((userId) => isolateBidirectionalText(getName(userId)))
  ]);
  const title = `“${isolateBidirectionalText(event.title ?? "")}”`;

  switch (event.type) {
    case "group_created":
      return `${actor} created the group`;
    case "group_renamed":
      return `${actor} renamed the group to ${title}`;
    case "group_photo_changed":
      return `${actor} changed the group photo`;
    case "group_photo_removed":
      return `${actor} removed the group photo`;
    case "members_added":
      return `${actor} added ${targets}`;
    case "member_removed":
      return `${actor} removed ${targets}`;
    case "member_left":
      return `${actor} left the group`;
    case "admin_granted":
      if (event.actor_id) return `${actor} made ${targets} an admin`;
      return otherIds.length > 0 ? `${targets} is now an admin` : "You are now an admin";
    case "admin_revoked":
      return event.user_ids[0] === event.actor_id
        ? `${actor} ${isOwn ? "are" : "is"} no longer an admin`
        : `${actor} removed ${targets} as an admin`;
    case "call_missed":
      return `Missed ${event.call_media ?? "audio"} call${isOwn ? " (no answer)" : ""}`;
    default:
      // A newer server may add types that this version of the app does not know.
      return "The chat was updated";
  }
};

export const selectSystemLineText = (state: RootState, event: SystemEvent): string =>
  getSystemLineText(event, {
    accountId: selectAccountId(state),
    getName: (userId) => selectDisplayName(state, userId)
  });

/** One line that stands for a message in a list row or a quote. */
export const getMessageSummary = (
  message: Pick<Message, "kind" | "body"> & { deleted?: boolean }
): string => {
  if (message.deleted) return "Message deleted";
  const text = [...message.body.slice(0, 2 * MAX_SUMMARY_LENGTH)]
    .slice(0, MAX_SUMMARY_LENGTH)
    .join("")
    .replace(/\s+/g, " ")
    .trim();
  if (message.kind === "photo") return text || "Photo";
  return message.kind === "meeting" ? `Meeting: ${text}` : text;
};
