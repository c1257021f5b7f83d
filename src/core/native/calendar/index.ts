import { Platform } from "react-native";
import type { CalendarServices } from "core/services/calendar";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { createLocalAlerts } from "./local-alerts";

export const createNativeCalendarServices = (): CalendarServices => ({
  localAlerts: createLocalAlerts(),
  DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker
});
