import type { PropsWithChildren } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { selectCallSession } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { CALL_BANNER_HEIGHT, CallBanner } from "./CallBanner";

/**
 * Shows a minimized call above `children`. The banner extends their top inset instead of moving
 * them, so that keyboard offsets stay correct.
 */
export const CallBannerLayout = ({ children }: PropsWithChildren) => {
  const insets = useSafeAreaInsets();
  const minimizedSession = useAppSelector((state) => {
    const session = selectCallSession(state);
    return session?.isMinimized ? session : null;
  });

  return (
    <>
      <SafeAreaInsetsContext
        value={minimizedSession ? { ...insets, top: insets.top + CALL_BANNER_HEIGHT } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {minimizedSession && <CallBanner session={minimizedSession} />}
    </>
  );
};
