import { object } from "yup";
import { getErrorMessage } from "shared/api";
import { createTextSchema } from "shared/utils/validation";
import type { Member } from "store/conversations/selectors";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";

export const MAX_GROUP_SIZE = 256;
export const MIN_OTHER_MEMBER_COUNT = 2;
export const MAX_GROUP_TITLE_LENGTH = 60;

export type GroupDetails = { title: string; photo: string | null };

export const groupDetailsSchema = object({
  title: createTextSchema({
    maxLength: MAX_GROUP_TITLE_LENGTH,
    requiredMessage: "Enter a name for the group."
  })
});

export const describeGroupError = (error: unknown): { message: string } => ({
  message: getErrorMessage(error, CHAT_ERROR_MESSAGES)
});

/** A group that keeps members must keep an admin. */
export const isLastAdmin = (members: Member[], userId: string | null): boolean => {
  const admins = members.filter(({ role }) => role === "admin");
  return members.length > 1 && admins.length === 1 && admins[0]?.userId === userId;
};
