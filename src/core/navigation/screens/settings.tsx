import { PinSetupPage } from "features/app-lock/pages/PinSetupPage";
import { ChangePasswordPage } from "features/settings/pages/ChangePasswordPage";
import { DeleteAccountPage } from "features/settings/pages/DeleteAccountPage";
import { DevicesPage } from "features/settings/pages/DevicesPage";
import { EditProfilePage } from "features/settings/pages/EditProfilePage";
import { SettingsPage } from "features/settings/pages/SettingsPage";
import { Stack } from "../stack";

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsPage} />
    <Stack.Screen name="EditProfile" component={EditProfilePage} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordPage} />
    <Stack.Screen name="Devices" component={DevicesPage} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountPage} />
    <Stack.Screen name="PinSetup" component={PinSetupPage} />
  </Stack.Group>
);
