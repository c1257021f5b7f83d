import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { ServicesProvider, type Services } from "core/services";
import { ThemeProvider } from "core/theme";
import type { AppStore } from "store/create-store";
import { useAppSelector } from "store/hooks";
import { selectThemePreference } from "store/settings/selectors";
import { StoreProvider } from "store/StoreProvider";

export type AppDependencies = { services: Services; store: AppStore };

const PreferredTheme = ({ children }: PropsWithChildren) => (
  <ThemeProvider preference={useAppSelector(selectThemePreference)}>{children}</ThemeProvider>
);

export const AppProviders = ({ services, store, children }: PropsWithChildren<AppDependencies>) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ServicesProvider value={services}>
          <StoreProvider store={store}>
            <PreferredTheme>{children}</PreferredTheme>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
