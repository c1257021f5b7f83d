import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { CalendarPage } from "features/calendar/pages/CalendarPage";
import { CallsPage } from "features/calls/pages/CallsPage";
import { ChatsPage } from "features/chats/pages/ChatsPage";
import { ContactsPage } from "features/contacts/pages/ContactsPage";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen name="Chats" component={ChatsPage} />
    <Tabs.Screen name="Calls" component={CallsPage} />
    <Tabs.Screen name="Contacts" component={ContactsPage} />
    <Tabs.Screen name="Calendar" component={CalendarPage} />
  </Tabs.Navigator>
);
