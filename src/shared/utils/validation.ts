import { string, type StringSchema } from "yup";
import { countCodePoints } from "./text";

type Options = { maxLength: number; requiredMessage?: string };

/** Validates trimmed text, counted in code points. Without `requiredMessage` it may be empty. */
export const createTextSchema = ({ maxLength, requiredMessage }: Options): StringSchema => {
  const schema = string()
    .trim()
    .test(
      "max-length",
      `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`,
      (text = "") => countCodePoints(text) <= maxLength
    );
  return requiredMessage ? schema.required(requiredMessage) : schema;
};
