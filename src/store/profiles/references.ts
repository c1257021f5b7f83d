import type { Message } from "shared/api/models";

/** The users whose names the app needs in order to show `message`. */
export const getReferencedUserIds = ({ sender_id, system_event, quote }: Message): string[] =>
  [sender_id, quote?.sender_id, system_event?.actor_id, ...(system_event?.user_ids ?? [])].filter(
    (userId) => typeof userId === "string"
  );
