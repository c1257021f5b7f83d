import MicOff from "lucide-react-native/icons/mic-off";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Screen } from "shared/components/Screen";
import { Text } from "shared/components/Text";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { selectHasVideo, selectIsGroupCall, selectJoinedCall } from "store/calls/selectors";
import { sessionChanged } from "store/calls/slice";
import type { CallSession } from "store/calls/types";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { CallControls } from "../components/CallControls";
import { CallHeader } from "../components/CallHeader";
import { CallIdentity } from "../components/CallIdentity";
import { CallStage } from "../components/CallStage";
import { CallStatusText } from "../components/CallStatusText";

export const CallPage = ({ session }: { session: CallSession }) => {
  const dispatch = useAppDispatch();
  const isGroup = useAppSelector(selectIsGroupCall);
  const hasVideo = useAppSelector(selectHasVideo);
  const participants = useAppSelector(selectJoinedCall)?.participants ?? [];
  const peers = participants.filter(({ peer_id }) => peer_id !== session.peerId);
  const hasTiles = hasVideo || (isGroup && peers.length > 0);

  const minimizeCall = () => dispatch(sessionChanged({ isMinimized: true }));
  useBackHandler(true, minimizeCall);

  return (
    <Screen>
      <CallHeader hasTitle={hasTiles} onMinimize={minimizeCall} />
      {hasTiles ? (
        <CallStage session={session} />
      ) : (
        <CallIdentity>
          <CallStatusText />
          <View style={styles.peerState}>
            {peers[0]?.is_muted && (
              <>
                <Icon icon={MicOff} size={16} color="textMuted" />
                <Text variant="label" color="textMuted">
                  Their microphone is off
                </Text>
              </>
            )}
          </View>
        </CallIdentity>
      )}
      <CallControls session={session} shape={hasTiles ? "bar" : "round"} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The height is reserved, so that the name does not move when the line appears.
  peerState: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 32 }
});
