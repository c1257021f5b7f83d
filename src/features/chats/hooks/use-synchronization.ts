import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAppDispatch } from "store/hooks";
import { synchronize } from "store/synchronization/synchronize";

/** Fetches the chat list on request or, given `conversationId`, that chat with its members. */
export const useSynchronization = (
  conversationId?: string
): UseMutationResult<void, Error, void> => {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: () => dispatch(synchronize(conversationId)) });
};
