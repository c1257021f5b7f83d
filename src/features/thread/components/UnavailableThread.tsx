import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import MessageSquareOff from "lucide-react-native/icons/message-square-off";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { Screen } from "shared/components/Screen";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { selectIsConversationRemoved } from "store/conversations/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { synchronize } from "store/synchronization/synchronize";

/** Shown while the conversation is not in the store: it is loading, or the user has lost it. */
export const UnavailableThread = ({ conversationId }: { conversationId: string }) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isRemoved = useAppSelector((state) => selectIsConversationRemoved(state, conversationId));
  // On success the store holds the conversation, and the page replaces this component.
  const { isFetching, refetch } = useQuery({
    queryKey: ["conversation", conversationId],
    queryFn: () => dispatch(synchronize(conversationId)).then(() => null),
    enabled: !isRemoved
  });

  return (
    <Screen>
      <DetailHeader title="Chat" />
      {isRemoved ? (
        <EmptyState
          icon={MessageSquareOff}
          title="You’re no longer in this chat"
          message="An admin of the group can add you again."
          action={{
            label: "Back to chats",
            onPress: () => navigation.navigate("Tabs", { screen: "Chats" }, { pop: true })
          }}
        />
      ) : isFetching ? (
        <SkeletonRows />
      ) : (
        <ErrorState title="Couldn’t open this chat" onRetry={refetch} />
      )}
    </Screen>
  );
};
