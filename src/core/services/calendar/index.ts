export type CalendarServices = object;
