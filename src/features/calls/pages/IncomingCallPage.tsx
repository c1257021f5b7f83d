import Phone from "lucide-react-native/icons/phone";
import PhoneOff from "lucide-react-native/icons/phone-off";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Screen } from "shared/components/Screen";
import { Text } from "shared/components/Text";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { isolateBidirectionalText } from "shared/utils/text";
import { selectIsGroupCall } from "store/calls/selectors";
import { answerCall, hangUp } from "store/calls/thunks";
import type { Call } from "store/calls/types";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectDisplayName } from "store/profiles/selectors";
import { RoundControl } from "../components/RoundControl";
import { CallIdentity } from "../components/CallIdentity";

export const IncomingCallPage = ({ call }: { call: Call }) => {
  const dispatch = useAppDispatch();
  const isGroup = useAppSelector(selectIsGroupCall);
  const callerName = useAppSelector((state) => selectDisplayName(state, call.started_by));
  const isVideo = call.media === "video";
  const description = `Incoming ${call.media} call`;
  const descriptionWithCaller = `${description} from ${isolateBidirectionalText(callerName)}`;
  useAnnouncement(descriptionWithCaller);
  // Back must neither decline by accident nor navigate the screen underneath.
  useBackHandler(true, () => undefined);

  return (
    <Screen>
      <CallIdentity>
        <Text color="textMuted" align="center">
          {isGroup ? descriptionWithCaller : description}
        </Text>
      </CallIdentity>
      {isVideo && (
        <Button
          label="Answer without video"
          icon={VideoOff}
          variant="secondary"
          size="small"
          onPress={() => dispatch(answerCall("audio"))}
          style={styles.audioAnswer}
        />
      )}
      <View style={styles.actions}>
        <RoundControl
          label="Decline"
          icon={PhoneOff}
          tone="end"
          shape="large"
          onPress={() => dispatch(hangUp())}
        />
        <RoundControl
          label="Accept"
          icon={isVideo ? Video : Phone}
          tone="accept"
          shape="large"
          onPress={() => dispatch(answerCall(call.media))}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  audioAnswer: { alignSelf: "center", marginBottom: spacing.xl },
  actions: { flexDirection: "row", padding: spacing.gutter, paddingBottom: spacing.page }
});
