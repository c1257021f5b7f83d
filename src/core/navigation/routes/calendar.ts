export type CalendarRoutes = object;
