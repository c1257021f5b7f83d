import Users from "lucide-react-native/icons/users";
import { StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";
import { TextButton } from "shared/components/TextButton";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { DirectChatInfo } from "../components/DirectChatInfo";
import { GroupInfo } from "../components/GroupInfo";

export const GroupInfoPage = ({ navigation, route }: PageProps<"GroupInfo">) => {
  const { conversationId } = route.params;
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const isDirect = conversation?.kind === "direct";
  const canEdit = !isDirect && conversation?.role === "admin";

  return (
    <Screen>
      <DetailHeader
        title={isDirect ? "Chat info" : "Group info"}
        trailing={
          canEdit && (
            <TextButton
              label="Edit"
              onPress={() => navigation.navigate("EditGroup", { conversationId })}
              style={styles.edit}
            />
          )
        }
      />
      {conversation?.kind === "direct" && <DirectChatInfo conversation={conversation} />}
      {conversation?.kind === "group" && <GroupInfo conversation={conversation} />}
      {!conversation && (
        <EmptyState
          icon={Users}
          title="You’re no longer in this group"
          message="An admin can add you again."
          action={{ label: "Back to chats", onPress: () => navigation.popToTop() }}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ edit: { paddingHorizontal: spacing.lg } });
