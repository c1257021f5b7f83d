import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber
} from "libphonenumber-js";
import { migratePhoneNumber } from "./phone-number-migrations";

type Region = string | null | undefined;

const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Unicode encodes the digits of every script as a contiguous run from 0 to 9. */
const toAsciiDigit = (digit: string): string => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
};

/** Removes the invisible direction marks that copied numbers carry, and converts the digits. */
const cleanPhoneText = (text: string): string =>
  PRINTABLE_ASCII.test(text)
    ? text
    : text.normalize("NFKC").replace(FORMAT_CHARACTERS, "").replace(NON_ASCII_DIGITS, toAsciiDigit);

const toCountry = (region: Region) => (region && isSupportedCountry(region) ? region : undefined);

const parseInRegion = (text: string, region: Region): PhoneNumber | undefined => {
  const parsed = parsePhoneNumberFromString(text, toCountry(region));
  if (!parsed) return undefined;
  const migrated = migratePhoneNumber(parsed.number);
  return migrated === parsed.number ? parsed : parsePhoneNumberFromString(migrated);
};

/**
 * Returns the canonical E.164 form of `text`, or null when it is not a complete phone number.
 * A number without a country code is read in the first of `regions` where it is valid.
 */
export const normalizePhoneNumber = (text: string, regions: readonly Region[]): string | null => {
  const cleanText = cleanPhoneText(text).trim();
  const attempts = regions.map((region): [string, Region] => [cleanText, region]);
  attempts.push([cleanText.replace(/^00/, "+"), undefined]);

  // A number range can be newer than the bundled metadata, so a possible length is accepted last.
  let possibleNumber: string | null = null;
  for (const attempt of attempts) {
    const parsed = parseInRegion(...attempt);
    if (parsed?.isValid()) return parsed.number;
    if (parsed?.isPossible()) possibleNumber ??= parsed.number;
  }
  return possibleNumber;
};

export const getPhoneRegion = (e164: string | null | undefined): string | undefined =>
  e164 ? parsePhoneNumberFromString(e164)?.getPossibleCountries()[0] : undefined;

/** Uses the national format for a number of `region`, and the international format otherwise. */
export const formatPhoneNumber = (e164: string, region?: Region): string => {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return e164;
  return region && parsed.country === region
    ? parsed.formatNational()
    : parsed.formatInternational();
};

/** Groups a bare run of digits for reading, and leaves any other text as the user typed it. */
export const formatPhoneText = (text: string, region?: Region): string =>
  /^\+?\d{7,}$/.test(text) ? formatIncompletePhoneNumber(text, toCountry(region)) : text;

export const extractDigits = (text: string): string => cleanPhoneText(text).replace(/\D/g, "");
