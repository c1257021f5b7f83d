import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { showErrorToast } from "shared/utils/toast";
import { openDirectConversation } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";

const ERROR_MESSAGES = { not_found: "This account no longer exists." };

export const useOpenChat = (userId: string): { openChat: () => void; isOpening: boolean } => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(openDirectConversation(userId)),
    onSuccess: (conversationId) => navigation.navigate("Thread", { conversationId }),
    onError: (error) => showErrorToast(error, ERROR_MESSAGES)
  });
  return { openChat: () => mutate(), isOpening: isPending };
};
