import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { DarkThemeProvider } from "core/theme";
import {
  selectCallSession,
  selectIsCallScreenVisible,
  selectSessionCall
} from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { CallFullPage } from "../pages/CallFullPage";
import { CallPage } from "../pages/CallPage";
import { IncomingCallPage } from "../pages/IncomingCallPage";

/** The call's screens. They are outside the navigator, so that they show above the app lock. */
export const CallOverlay = () => {
  const session = useAppSelector(selectCallSession);
  const call = useAppSelector(selectSessionCall);
  const isVisible = useAppSelector(selectIsCallScreenVisible);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!session || !isVisible) return null;
  const { phase } = session;

  return (
    <DarkThemeProvider>
      <View role="dialog" aria-modal aria-label="Call" style={StyleSheet.absoluteFill}>
        {phase === "incoming" && call && <IncomingCallPage call={call} />}
        {(phase === "joining" || phase === "joined") && <CallPage session={session} />}
        {phase === "full" && <CallFullPage />}
      </View>
    </DarkThemeProvider>
  );
};
