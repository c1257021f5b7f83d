import { Stack } from "../stack";

export const threadScreens = <Stack.Group>{null}</Stack.Group>;
