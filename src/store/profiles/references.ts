import type { LastMessage, Message } from "shared/api/models";

/** The users whose names the app needs in order to show `message`. */
export const getReferencedUserIds = (message: Message | LastMessage): string[] => {
  const { sender_id, system_event } = message;
  const quotedId = "quote" in message ? message.quote?.sender_id : null;
  return [sender_id, quotedId, system_event?.actor_id, ...(system_event?.user_ids ?? [])].filter(
    (userId) => typeof userId === "string"
  );
};
