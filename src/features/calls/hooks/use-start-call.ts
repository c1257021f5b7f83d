import { showErrorToast } from "shared/utils/toast";
import { startCall } from "store/calls/thunks";
import type { CallMedia } from "store/calls/types";
import { openDirectConversation } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";

type CallTarget = ({ conversationId: string } | { userId: string }) & { media: CallMedia };

/** Starts a call, or joins the one in progress. It shows its own errors. */
export const useStartCall = (): ((target: CallTarget) => void) => {
  const dispatch = useAppDispatch();

  return (target) => {
    if ("conversationId" in target) return dispatch(startCall(target));
    dispatch(openDirectConversation(target.userId)).then(
      (conversationId) => dispatch(startCall({ conversationId, media: target.media })),
      showErrorToast
    );
  };
};
