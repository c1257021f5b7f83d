import { useAppSelector } from "store/hooks";
import { selectSessionStatus } from "store/session/selectors";
import { profileSetupScreens, signedOutScreens } from "./screens/auth";
import { calendarScreens } from "./screens/calendar";
import { callScreens } from "./screens/calls";
import { chatScreens } from "./screens/chats";
import { contactScreens } from "./screens/contacts";
import { settingsScreens } from "./screens/settings";
import { threadScreens } from "./screens/thread";
import { Stack } from "./stack";
import { TabNavigator } from "./TabNavigator";

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {chatScreens}
    {threadScreens}
    {callScreens}
    {contactScreens}
    {calendarScreens}
    {settingsScreens}
  </>
);

export const RootNavigator = () => {
  const status = useAppSelector(selectSessionStatus);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === "signedOut" && signedOutScreens}
      {status === "needsProfile" && profileSetupScreens}
      {status === "signedIn" && signedInScreens}
    </Stack.Navigator>
  );
};
