import { Stack } from "../stack";

export const callScreens = <Stack.Group>{null}</Stack.Group>;
