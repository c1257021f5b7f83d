import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { createLocale } from "./locale";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
  getLocales: () => [{ regionCode: "US" }]
}));

const setFirstWeekday = (firstWeekday: number) =>
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, uses24hourClock: true, calendar: null, timeZone: null }]);

it.each([
  [1, 7],
  [2, 1],
  [7, 6]
])("converts the phone's first weekday %i to ISO weekday %i", (firstWeekday, expected) => {
  setFirstWeekday(firstWeekday);
  expect(createLocale().getSettings().firstWeekday).toBe(expected);
});

it("returns the cached settings while the app stays in the foreground", () => {
  setFirstWeekday(1);
  const locale = createLocale();

  expect(locale.getSettings()).toBe(locale.getSettings());
});

it("reads the settings again after a return to the foreground", () => {
  setFirstWeekday(1);
  const locale = createLocale();
  locale.getSettings();

  setFirstWeekday(2);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

  expect(locale.getSettings().firstWeekday).toBe(1);
});
