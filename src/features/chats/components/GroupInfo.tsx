import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { ErrorState } from "shared/components/ErrorState";
import { ListRow } from "shared/components/ListRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { formatCount } from "shared/utils/text";
import { selectIsConnected } from "store/connection/selectors";
import { selectMembers, type CachedConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useLeaveGroup } from "../hooks/use-leave-group";
import { useSynchronization } from "../hooks/use-synchronization";
import { MAX_GROUP_SIZE } from "../utils/group-rules";
import { ChatSummary } from "./ChatSummary";
import { MemberRow } from "./MemberRow";

const MembersPlaceholder = ({ conversationId }: { conversationId: string }) => {
  const { mutate, isPending } = useSynchronization(conversationId);
  if (useAppSelector(selectIsConnected)) return <SkeletonRows rowCount={3} />;
  return <ErrorState title="Couldn’t load the members" onRetry={mutate} isRetrying={isPending} />;
};

export const GroupInfo = ({ conversation }: { conversation: CachedConversation }) => {
  const { id: conversationId, member_count: memberCount } = conversation;
  const navigation = useNavigation();
  const members = useAppSelector((state) => selectMembers(state, conversationId));
  const leaveGroup = useLeaveGroup(conversationId);
  const isAdmin = conversation.role === "admin";

  return (
    <FlashList
      data={members}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <MemberRow conversationId={conversationId} member={item} canManage={isAdmin} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <ChatSummary
            conversation={conversation}
            subtitle={`Group · ${formatCount(memberCount, "member")}`}
          />
          <SectionHeader title="Members" />
          {isAdmin && memberCount < MAX_GROUP_SIZE && (
            <ListRow
              icon={UserRoundPlus}
              hasIconTile
              title="Add members"
              hasChevron
              onPress={() => navigation.navigate("AddMembers", { conversationId })}
            />
          )}
        </>
      }
      ListEmptyComponent={<MembersPlaceholder conversationId={conversationId} />}
      ListFooterComponent={
        <ListRow
          icon={LogOut}
          hasIconTile
          title="Leave group"
          isDestructive
          disabled={!members}
          onPress={leaveGroup}
        />
      }
    />
  );
};
