import { getErrorMessage } from "shared/api";
import { showToast } from "shared/utils/toast";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";

export const showChatError = (error: unknown): void =>
  showToast(getErrorMessage(error, CHAT_ERROR_MESSAGES), { tone: "error" });
