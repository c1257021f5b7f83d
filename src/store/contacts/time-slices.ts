const SLICE_DURATION_MS = 8;

/** Ends the current task, so that pending touch and scroll events are handled. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));

/** Maps `items` in order, and yields after each half frame of work. */
export const mapInTimeSlices = async <Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> => {
  const results: Result[] = [];
  let sliceEnd = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() > sliceEnd) {
      await yieldToEventLoop();
      sliceEnd = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  return results;
};
