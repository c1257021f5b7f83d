import { showErrorToast } from "shared/utils/toast";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";

export const showChatError = (error: unknown): void => showErrorToast(error, CHAT_ERROR_MESSAGES);
