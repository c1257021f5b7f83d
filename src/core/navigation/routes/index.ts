import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AuthRoutes } from "./auth";
import type { CalendarRoutes } from "./calendar";
import type { CallRoutes } from "./calls";
import type { ChatRoutes } from "./chats";
import type { ContactRoutes } from "./contacts";
import type { SettingsRoutes } from "./settings";
import type { ThreadRoutes } from "./thread";

export type TabRoutes = {
  Chats: undefined;
  Calls: undefined;
  Contacts: undefined;
  Calendar: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CalendarRoutes &
  CallRoutes &
  ChatRoutes &
  ContactRoutes &
  SettingsRoutes &
  ThreadRoutes;

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
