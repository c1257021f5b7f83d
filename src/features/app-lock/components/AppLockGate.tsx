import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DrawerProvider } from "core/drawer";
import { BrandMark } from "shared/components/BrandMark";
import { Screen } from "shared/components/Screen";
import { ToastHost } from "shared/components/ToastHost";
import { selectIsContentHidden, selectIsLocked } from "store/app-lock/selectors";
import { useAppSelector } from "store/hooks";
import { useScreenPrivacy } from "../hooks/use-screen-privacy";
import { LockPage } from "../pages/LockPage";

type Props = PropsWithChildren<{
  /** Drawn above the lock, so that a call can be answered without unlocking. */
  overlay?: ReactNode;
  /** True while `overlay` fills the screen. The lock then waits to ask for biometrics. */
  isOverlayVisible?: boolean;
}>;

/** Hides `children` while locked. They stay mounted, which keeps the route and any typed text. */
export const AppLockGate = ({ overlay, isOverlayVisible = false, children }: Props) => {
  const isLocked = useAppSelector(selectIsLocked);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  useScreenPrivacy();

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isContentHidden || isOverlayVisible}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isContentHidden && (
        <View collapsable={false} aria-hidden={isOverlayVisible} style={StyleSheet.absoluteFill}>
          {isLocked ? (
            <DrawerProvider>
              <LockPage isCovered={isOverlayVisible} />
            </DrawerProvider>
          ) : (
            <Screen style={styles.cover}>
              <BrandMark />
            </Screen>
          )}
        </View>
      )}
      {overlay}
      {!isContentHidden && <ToastHost />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  cover: { alignItems: "center", justifyContent: "center" }
});
