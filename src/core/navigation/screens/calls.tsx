import { NewCallPage } from "features/calls/pages/NewCallPage";
import { Stack } from "../stack";

export const callScreens = (
  <Stack.Group>
    <Stack.Screen name="NewCall" component={NewCallPage} />
  </Stack.Group>
);
