import { Stack } from "../stack";

export const signedOutScreens = <Stack.Group>{null}</Stack.Group>;

export const profileSetupScreens = <Stack.Group>{null}</Stack.Group>;
