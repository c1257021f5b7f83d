import type { DateTimePicker } from "./date-time-picker";
import type { LocalAlerts } from "./local-alerts";

export type * from "./date-time-picker";
export type * from "./local-alerts";

export type CalendarServices = {
  localAlerts: LocalAlerts;
  DateTimePicker: DateTimePicker;
};
