import * as yup from "yup";
import { createTextSchema } from "shared/utils/validation";
import { isSameGroupName } from "store/contacts/merge-organizer";

export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_BULK_BODY_LENGTH = 1_000;

export const createGroupNameSchema = (otherNames: string[]): yup.AnyObjectSchema =>
  yup.object({
    name: createTextSchema({
      maxLength: MAX_GROUP_NAME_LENGTH,
      requiredMessage: "Enter a name for the group."
    }).test(
      "unique",
      "You already have a group with this name.",
      (name = "") => !otherNames.some((otherName) => isSameGroupName(otherName, name))
    )
  });

export const bulkMessageSchema = yup.object({
  body: createTextSchema({
    maxLength: MAX_BULK_BODY_LENGTH,
    requiredMessage: "Write a message to send."
  })
});
