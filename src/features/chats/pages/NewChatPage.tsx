import { useMutation } from "@tanstack/react-query";
import Users from "lucide-react-native/icons/users";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing, useTheme } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { KeyboardAvoidingScreen } from "shared/components/KeyboardAvoidingScreen";
import { ListRow } from "shared/components/ListRow";
import { showErrorToast } from "shared/utils/toast";
import { openDirectConversation } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";
import { PeoplePicker } from "../components/PeoplePicker";

export const NewChatPage = ({ navigation }: PageProps<"NewChat">) => {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({
    mutationFn: (userId: string) => dispatch(openDirectConversation(userId)),
    onError: (error) => showErrorToast(error)
  });

  const openChat = (userId: string) =>
    mutate(userId, {
      onSuccess: (conversationId) => navigation.replace("Thread", { conversationId })
    });

  return (
    <KeyboardAvoidingScreen>
      <DetailHeader
        title="New chat"
        trailing={
          isPending && (
            <ActivityIndicator
              aria-label="Opening chat"
              color={colors.textMuted}
              style={styles.spinner}
            />
          )
        }
      />
      <PeoplePicker
        shortcuts={
          <ListRow
            icon={Users}
            hasIconTile
            title="New group"
            hasChevron
            onPress={() => navigation.replace("NewGroup")}
          />
        }
        onPick={({ id }) => openChat(id)}
      />
    </KeyboardAvoidingScreen>
  );
};

const styles = StyleSheet.create({ spinner: { marginRight: spacing.lg } });
