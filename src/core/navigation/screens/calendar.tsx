import { Stack } from "../stack";

export const calendarScreens = <Stack.Group>{null}</Stack.Group>;
