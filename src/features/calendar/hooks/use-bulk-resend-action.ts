import { useNavigation } from "@react-navigation/native";
import { selectConversationEntities } from "store/conversations/selectors";
import type { FollowUp } from "store/calendar/items";
import { useAppSelector } from "store/hooks";

/** Returns the action that messages the recipients of a batch who have not replied, if any. */
export const useBulkResendAction = (
  followUp: FollowUp
): { label: string; onPress: () => void } | null => {
  const navigation = useNavigation();
  const conversations = useAppSelector(selectConversationEntities);
  const userIds = followUp.threads
    .filter(({ replied }) => !replied)
    .flatMap(({ conversation_id }) => conversations[conversation_id]?.peer_id ?? []);
  if (!followUp.bulk_batch_id || userIds.length === 0) return null;
  const isUnansweredByAll = userIds.length === followUp.threads.length;
  return {
    label: isUnansweredByAll
      ? "Message them again"
      : `Message the other ${userIds.length === 1 ? "one" : userIds.length}`,
    onPress: () => navigation.navigate("BulkComposer", { userIds })
  };
};
