import type { CalendarServices } from "core/services/calendar";

export const createPreviewCalendarServices = (): CalendarServices => ({});
