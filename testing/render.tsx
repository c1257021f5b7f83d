import {
  NavigationContainer,
  createNavigationContainerRef,
  type ParamListBase
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { DrawerProvider } from "core/drawer";
import { ToastHost } from "shared/components/ToastHost";
import { AppProviders } from "../src/AppProviders";
import { createTestStore, type TestContext } from "./store";

const Stack = createNativeStackNavigator();

type Options = {
  /** A store that the test has already arranged. The default is signed in and empty. */
  context?: TestContext;
  /** Routes that the element may navigate to. Each renders nothing. */
  routeNames?: string[];
};

/** Renders `element` as the first screen of a stack, inside the app's real providers. */
export const renderWithProviders = async (element: ReactElement, options: Options = {}) => {
  const context = options.context ?? (await createTestStore());
  const navigation = createNavigationContainerRef<ParamListBase>();
  render(
    <AppProviders services={context.services} store={context.store}>
      <NavigationContainer ref={navigation}>
        <DrawerProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            {options.routeNames?.map((name) => (
              <Stack.Screen key={name} name={name}>
                {() => null}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </DrawerProvider>
        <ToastHost />
      </NavigationContainer>
    </AppProviders>
  );
  // Lets the effects that start on mount settle.
  await act(async () => {});
  return { ...context, navigation };
};
