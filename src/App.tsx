import { NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { DrawerProvider } from "core/drawer";
import { navigationRef } from "core/navigation/navigation-ref";
import { RootNavigator } from "core/navigation/RootNavigator";
import { NotificationRouter } from "core/notifications/NotificationRouter";
import { useNavigationTheme, useThemeFonts } from "core/theme";
import { AppLockGate } from "features/app-lock/components/AppLockGate";
import { CallBannerLayout } from "features/calls/components/CallBannerLayout";
import { CallOverlay } from "features/calls/components/CallOverlay";
import { ErrorBoundary } from "shared/components/ErrorBoundary";
import { selectIsCallScreenVisible } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { selectAccountId, selectSessionStatus } from "store/session/selectors";
import { AppProviders, type AppDependencies } from "./AppProviders";

const AppContent = () => {
  const navigationTheme = useNavigationTheme();
  const areFontsLoaded = useThemeFonts();
  const accountId = useAppSelector(selectAccountId);
  const isCallScreenVisible = useAppSelector(selectIsCallScreenVisible);
  const isReady = useAppSelector(selectSessionStatus) !== "restoring" && areFontsLoaded;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  // The key discards every screen and drawer of one account before another signs in.
  return (
    <NavigationContainer key={accountId} ref={navigationRef} theme={navigationTheme}>
      <CallBannerLayout>
        <AppLockGate overlay={<CallOverlay />} isOverlayVisible={isCallScreenVisible}>
          <DrawerProvider>
            <RootNavigator />
            <NotificationRouter />
          </DrawerProvider>
        </AppLockGate>
      </CallBannerLayout>
    </NavigationContainer>
  );
};

export const App = (dependencies: AppDependencies) => (
  <AppProviders {...dependencies}>
    <ErrorBoundary>
      <AppContent />
    </ErrorBoundary>
  </AppProviders>
);
