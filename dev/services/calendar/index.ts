import type { CalendarServices } from "core/services/calendar";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createPreviewLocalAlerts } from "./local-alerts";

export const createPreviewCalendarServices = (): CalendarServices => ({
  localAlerts: createPreviewLocalAlerts(),
  DateTimePicker: BrowserDateTimePicker
});
