import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootRoutes } from "./routes";

/** For code that navigates from outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
