import { DateTime, Settings } from "luxon";

/** Both sides of UTC, fractional offsets, a 30-minute DST shift and a DST gap at midnight. */
export const TIME_ZONES = [
  "UTC",
  "America/New_York",
  "America/Santiago",
  "Europe/Berlin",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago"
];

/** Sets the phone's zone for the tests of the enclosing block. */
export const setUpTimeZone = (zone: string): void => {
  beforeEach(() => {
    Settings.defaultZone = zone;
  });
  afterEach(() => {
    Settings.defaultZone = "system";
  });
};

/** Returns the ISO instant of a wall-clock time in the phone's zone. */
export const parseLocalTime = (wallClock: string): string =>
  DateTime.fromISO(wallClock).toJSDate().toISOString();
