import { formatCallLength } from "./call-length";

it.each([
  [0, "0 sec"],
  [59, "59 sec"],
  [728, "12 min"],
  [3_599, "1 hr"],
  [3_900, "1 hr 5 min"]
])("formats %i seconds as %p", (totalSeconds, expected) => {
  expect(formatCallLength(totalSeconds)).toBe(expected);
});
