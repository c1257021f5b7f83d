import { act, renderHook } from "@testing-library/react-native";
import { useNow, useToday } from "./use-current-time";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 23, 58, 30) }));
afterEach(() => jest.useRealTimers());

it("advances the time at the start of the next minute", () => {
  const { result } = renderHook(useNow);
  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current.toFormat("HH:mm:ss")).toBe("23:59:00");
});

it("advances today at midnight", () => {
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(90_000));
  expect(result.current.toISODate()).toBe("2027-01-13");
});

it("keeps the same value for today within the day", () => {
  const { result } = renderHook(useToday);
  const initial = result.current;
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(initial);
});
