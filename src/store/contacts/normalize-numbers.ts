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
  const known = new Map(
    shallowEqual(regions, previous.regions) ? Object.entries(previous.numbersByText) : []
  );
  const texts = [...new Set(entries.flatMap(({ phones }) => phones.map(({ text }) => text)))];
  if (known.size > 0 && texts.length === known.size && texts.every((text) => known.has(text))) {
    return previous;
  }

  const pairs = await mapInTimeSlices(texts, (text) => [
    text,
    known.has(text) ? known.get(text) : normalizePhoneNumber(text, regions)
  ]);
  return { regions, numbersByText: Object.fromEntries(pairs) };
};
