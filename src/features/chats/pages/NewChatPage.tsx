import { useMutation } from "@tanstack/react-query";
import Users from "lucide-react-native/icons/users";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { ListRow } from "shared/components/ListRow";
import { showErrorToast } from "shared/utils/toast";
import { openDirectConversation } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";
import { PeoplePicker } from "../components/PeoplePicker";
import { PickerScreen } from "../components/PickerScreen";

export const NewChatPage = ({ navigation }: PageProps<"NewChat">) => {
  const dispatch = useAppDispatch();
  const { mutate, isPending } = useMutation({
    mutationFn: (userId: string) => dispatch(openDirectConversation(userId)),
    onError: (error) => showErrorToast(error)
  });

  const openChat = (userId: string) =>
    mutate(userId, {
      onSuccess: (conversationId) => navigation.replace("Thread", { conversationId })
    });

  return (
    <PickerScreen>
      <DetailHeader
        title="New chat"
        trailing={
          isPending && <ActivityIndicator aria-label="Opening chat" style={styles.spinner} />
        }
      />
      <PeoplePicker
        shortcuts={
          <ListRow
            icon={Users}
            title="New group"
            hasChevron
            onPress={() => navigation.replace("NewGroup")}
          />
        }
        onPick={({ id }) => openChat(id)}
      />
    </PickerScreen>
  );
};

const styles = StyleSheet.create({ spinner: { marginRight: spacing.lg } });
