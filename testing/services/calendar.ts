export const createFakeCalendarServices = () => ({});
