import { createFakeCalendarServices } from "./calendar";
import { createFakeCallServices } from "./calls";
import { createFakeContactServices } from "./contacts";
import { createFakeDeviceServices } from "./device";
import { createFakePlatformServices } from "./platform";

export const createFakeServices = () => ({
  ...createFakeCalendarServices(),
  ...createFakeCallServices(),
  ...createFakeContactServices(),
  ...createFakeDeviceServices(),
  ...createFakePlatformServices()
});
