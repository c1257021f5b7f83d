export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  PinSetup: { mode: "enable" | "change" | "disable" };
};
