import * as yup from "yup";
import { countCodePoints } from "shared/utils/text";
import { isSameGroupName } from "store/contacts/merge-organizer";

export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_BULK_BODY_LENGTH = 1_000;

const createTextSchema = (emptyMessage: string, maxLength: number) =>
  yup
    .string()
    .trim()
    .required(emptyMessage)
    .test(
      "max-length",
      `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`,
      (text = "") => countCodePoints(text) <= maxLength
    );

export const createGroupNameSchema = (otherNames: string[]): yup.ObjectSchema<{ name: string }> =>
  yup.object({
    name: createTextSchema("Enter a name for the group.", MAX_GROUP_NAME_LENGTH).test(
      "unique",
      "You already have a group with this name.",
      (name = "") => !otherNames.some((otherName) => isSameGroupName(otherName, name))
    )
  });

export const bulkMessageSchema = yup.object({
  body: createTextSchema("Write a message to send.", MAX_BULK_BODY_LENGTH)
});
