import { useNavigation } from "@react-navigation/native";
import { selectConversationEntities } from "store/conversations/selectors";
import type { FollowUp } from "store/calendar/items";
import { useAppSelector } from "store/hooks";

/** Returns the action that writes to a bulk message's silent recipients, if there are any. */
export const useMessageTheRest = (
  followUp: FollowUp
): { label: string; onPress: () => void } | null => {
  const navigation = useNavigation();
  const conversations = useAppSelector(selectConversationEntities);
  const userIds = followUp.threads
    .filter(({ replied }) => !replied)
    .flatMap(({ conversation_id }) => conversations[conversation_id]?.peer_id ?? []);
  if (!followUp.bulk_batch_id || userIds.length === 0) return null;
  const isEveryone = userIds.length === followUp.threads.length;
  return {
    label: isEveryone
      ? "Message them again"
      : `Message the other ${userIds.length === 1 ? "one" : userIds.length}`,
    onPress: () => navigation.navigate("BulkComposer", { userIds })
  };
};
