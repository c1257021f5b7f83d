import { shallowEqual } from "react-redux";
import { normalizePhoneNumber } from "shared/utils/phone-number";
import type { NormalizedNumbers } from "./matches-slice";
import { mapInTimeSlices } from "./time-slices";
import type { AddressBookEntry } from "./types";

/** Returns `previous` itself when the address book holds the same numbers as before. */
export const normalizeNumbers = async (
  entries: AddressBookEntry[],
  regions: string[],
  previous: NormalizedNumbers
): Promise<NormalizedNumbers> => {
  const cachedNumbers = new Map(
    shallowEqual(regions, previous.regions) ? Object.entries(previous.numbersByText) : []
  );
  const texts = [...new Set(entries.flatMap(({ phones }) => phones.map(({ text }) => text)))];
  const hasSameCount = texts.length === Object.keys(previous.numbersByText).length;
  if (hasSameCount && texts.every((text) => cachedNumbers.has(text))) return previous;

  const pairs = await mapInTimeSlices(texts, (text) => [
    text,
    cachedNumbers.has(text) ? cachedNumbers.get(text) : normalizePhoneNumber(text, regions)
  ]);
  return { regions, numbersByText: Object.fromEntries(pairs) };
};
