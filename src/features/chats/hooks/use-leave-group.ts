import { StackActions, useNavigation } from "@react-navigation/native";
import { useDrawer } from "core/drawer";
import { showErrorToast, showToast } from "shared/utils/toast";
import { leaveGroup } from "store/conversations/group-thunks";
import { selectMembers } from "store/conversations/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { selectAccountId } from "store/session/selectors";
import { isLastAdmin } from "../utils/group-rules";

export const useLeaveGroup = (conversationId: string): (() => Promise<void>) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useDrawer();
  const accountId = useAppSelector(selectAccountId);
  const members = useAppSelector((state) => selectMembers(state, conversationId)) ?? [];

  return async () => {
    if (isLastAdmin(members, accountId)) {
      showToast("You’re the only admin. Tap a member and make them an admin first.");
      return;
    }
    const isConfirmed = await confirm({
      title: "Leave this group?",
      message:
        members.length === 1
          ? "You’re the only member, so the group and its messages will be deleted."
          : "You’ll lose its messages, and only an admin can add you back.",
      confirmLabel: "Leave",
      isDestructive: true
    });
    if (!isConfirmed) return;
    try {
      await dispatch(leaveGroup(conversationId));
      navigation.dispatch(StackActions.popToTop());
    } catch (error) {
      showErrorToast(error, CHAT_ERROR_MESSAGES);
    }
  };
};
