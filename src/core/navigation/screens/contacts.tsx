import { Stack } from "../stack";

export const contactScreens = <Stack.Group>{null}</Stack.Group>;
