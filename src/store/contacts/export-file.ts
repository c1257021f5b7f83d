import * as yup from "yup";
import { KEEP_IN_TOUCH_INTERVALS, type Organizer } from "./types";

const EXPORT_FORMAT = "kithline-contacts";
const EXPORT_VERSION = 1;

export const MAX_EXPORT_FILE_BYTES = 2_000_000;

export type ExportFileError = "invalid" | "too_large" | "newer_version";

const textSchema = yup.string().defined();
const userIdSchema = yup.string().uuid();
const numbersSchema = yup.array(yup.string().required()).defined();

const recordSchema = yup.object({
  id: yup.string().required(),
  deviceId: textSchema.nullable(),
  name: textSchema,
  numbers: numbersSchema,
  sharedNumbers: numbersSchema,
  userId: userIdSchema.defined().nullable(),
  isFavorite: yup.boolean().defined(),
  note: textSchema,
  keepInTouch: yup
    .object({
      interval: yup.string().oneOf(KEEP_IN_TOUCH_INTERVALS).required(),
      startedAt: yup.string().datetime({ allowOffset: true }).required()
    })
    .defined()
    .nullable(),
  linkedAccount: yup
    .object({
      userId: userIdSchema.required(),
      name: textSchema,
      maskedEmail: textSchema,
      avatarPath: textSchema.nullable()
    })
    .defined()
    .nullable(),
  rejectedUserId: userIdSchema.defined().nullable()
});

const groupSchema = yup.object({
  id: yup.string().required(),
  name: yup.string().required(),
  recordIds: yup.array(yup.string().required()).defined()
});

const headerSchema = yup.object({
  format: yup.string().oneOf([EXPORT_FORMAT]).required(),
  version: yup.number().integer().positive().required()
});

const contentSchema = yup.object({
  records: yup.array(recordSchema.required()).defined(),
  groups: yup.array(groupSchema.required()).defined()
});

export const serializeExportFile = ({ records, groups }: Organizer): string =>
  JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, records, groups });

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const parseExportFile = (text: string): Organizer | ExportFileError => {
  const file = parseJson(text);
  if (!headerSchema.isValidSync(file, { strict: true })) return "invalid";
  if (file.version > EXPORT_VERSION) return "newer_version";
  if (!contentSchema.isValidSync(file, { strict: true })) return "invalid";

  // Image requests carry the access token, so their paths never come from a file.
  const records = file.records.map((record) => ({
    ...record,
    linkedAccount: record.linkedAccount && { ...record.linkedAccount, avatarPath: null }
  }));
  return { records, groups: file.groups };
};
