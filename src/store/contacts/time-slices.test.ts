import { mapInTimeSlices } from "./time-slices";

afterEach(() => jest.restoreAllMocks());

it("lets a pending timer run before it has mapped all slow items", async () => {
  let elapsedMs = 0;
  let hasTimerRun = false;
  jest.spyOn(performance, "now").mockImplementation(() => elapsedMs);
  setTimeout(() => (hasTimerRun = true), 0);

  const results = await mapInTimeSlices([5, 5, 5], (durationMs) => {
    elapsedMs += durationMs;
    return hasTimerRun;
  });

  expect(results).toEqual([false, false, true]);
});
