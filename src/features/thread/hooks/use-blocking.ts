import { useDrawer } from "core/drawer";
import { isolateBidirectionalText } from "shared/utils/text";
import { blockUser, unblockUser } from "store/conversations/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectDisplayName } from "store/profiles/selectors";
import { showChatError } from "../utils/show-chat-error";

type Blocking = { block: () => Promise<void>; unblock: () => Promise<void> };

/** `block` asks first. Both report their own failure, and do nothing when `userId` is null. */
export const useBlocking = (userId: string | null): Blocking => {
  const dispatch = useAppDispatch();
  const { confirm } = useDrawer();
  const name = useAppSelector((state) => selectDisplayName(state, userId));

  return {
    block: async () => {
      if (!userId) return;
      const isConfirmed = await confirm({
        title: `Block ${isolateBidirectionalText(name)}?`,
        message: "They won’t be able to message or call you, and they won’t be told.",
        confirmLabel: "Block",
        isDestructive: true
      });
      if (isConfirmed) await dispatch(blockUser(userId)).catch(showChatError);
    },
    unblock: async () => {
      if (userId) await dispatch(unblockUser(userId)).catch(showChatError);
    }
  };
};
