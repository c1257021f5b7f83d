/** State is immutable, so an object's size is measured once. */
const byteCounts = new WeakMap<object, number>();

export const getByteCount = (value: object): number => {
  const byteCount = byteCounts.get(value) ?? new TextEncoder().encode(JSON.stringify(value)).length;
  byteCounts.set(value, byteCount);
  return byteCount;
};

/** Returns the longest prefix of `items` whose sizes add up to at most `maxByteCount`. */
export const takeWithinBudget = <Item>(
  items: readonly Item[],
  maxByteCount: number,
  measure: (item: Item) => number
): Item[] => {
  let totalByteCount = 0;
  const overflowIndex = items.findIndex((item) => (totalByteCount += measure(item)) > maxByteCount);
  return items.slice(0, overflowIndex < 0 ? undefined : overflowIndex);
};

/** Android reads at most about 2 MB per key and stores 6 MB in all. These add up to 1.9 MB. */
export const CACHE_BYTE_BUDGETS = { conversations: 900_000, messages: 750_000, profiles: 250_000 };

/** A lost cache write costs one catch-up, so the cache is written rarely. */
export const CACHE_THROTTLE_MS = 2_000;
