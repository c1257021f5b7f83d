import type { CalendarServices } from "./calendar";
import type { CallServices } from "./calls";
import type { ContactServices } from "./contacts";
import type { DeviceServices } from "./device";
import type { PlatformServices } from "./platform";

/** Every device capability that the app uses. An entry point decides what implements them. */
export type Services = CalendarServices &
  CallServices &
  ContactServices &
  DeviceServices &
  PlatformServices;
