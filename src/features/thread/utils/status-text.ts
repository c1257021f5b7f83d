import type { Presence } from "shared/api/models";
import type { DateFormat } from "shared/utils/date-format";
import { formatCount, isolateBidirectionalText } from "shared/utils/text";

export const getTypingText = (names: string[]): string => {
  const [first, second] = names.map(isolateBidirectionalText);
  if (!first) return "";
  if (!second) return `${first} is typing…`;
  return names.length === 2 ? `${first} and ${second} are typing…` : "Several people are typing…";
};

export const getGroupStatusText = (memberCount: number, onlineCount: number): string =>
  formatCount(memberCount, "member") + (onlineCount > 0 ? `, ${onlineCount} online` : "");

/** Empty when the person does not share their presence with the user. */
export const getPresenceText = (presence: Presence | undefined, format: DateFormat): string => {
  if (presence?.online) return "Online";
  if (!presence?.last_seen_at) return "";
  const lastSeen = format.formatDayAndTime(presence.last_seen_at);
  return `Last seen ${lastSeen.replace(/^(Today|Yesterday)/, (day) => day.toLowerCase())}`;
};
