import { toApiError } from "shared/api";
import { selectIsConnected } from "../connection/selectors";
import { classifyFailure } from "../outbox/failure-policy";
import type { ListenerApi, RegisterListeners, RootState } from "../types";
import { selectAllConversations, selectConversationEntities } from "./selectors";
import { receiptAcknowledged } from "./slice";
import { getPendingReceipt } from "./summary";

/** Receipts are watermarks, so one covers every message of a burst. */
const BATCH_DELAY_MS = 150;
const RETRY_DELAY_MS = 5_000;

const selectPendingReceipts = (state: RootState) =>
  selectIsConnected(state)
    ? selectAllConversations(state).flatMap((conversation) => {
        const receipt = getPendingReceipt(conversation);
        return receipt ? { ...receipt, conversationId: conversation.id } : [];
      })
    : [];

/** One at a time: the server handles a socket's events in order, and messages must not wait. */
const sendPendingReceipts = async (listener: ListenerApi): Promise<void> => {
  for (const receipt of selectPendingReceipts(listener.getState())) {
    const { kind, conversationId, sequence } = receipt;
    try {
      const payload = { conversation_id: conversationId, sequence };
      await listener.extra.realtime.request(`receipt:${kind}`, payload);
    } catch (error) {
      if (classifyFailure(toApiError(error), true) !== "permanent") {
        return listener.delay(RETRY_DELAY_MS);
      }
    }
    listener.dispatch(receiptAcknowledged(receipt));
  }
};

export const registerReceiptListeners: RegisterListeners = (startListening) => {
  startListening({
    predicate: (_action, state, previous) =>
      selectIsConnected(state) &&
      (!selectIsConnected(previous) ||
        selectConversationEntities(state) !== selectConversationEntities(previous)),
    effect: async (_action, listener) => {
      listener.unsubscribe();
      do {
        await listener.delay(BATCH_DELAY_MS);
        await sendPendingReceipts(listener);
      } while (selectPendingReceipts(listener.getState()).length > 0);
      listener.subscribe();
    }
  });
};
