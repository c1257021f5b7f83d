import Phone from "lucide-react-native/icons/phone";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { selectIsContentHidden } from "store/app-lock/selectors";
import { selectCallTitle } from "store/calls/selectors";
import { sessionChanged } from "store/calls/slice";
import type { CallSession } from "store/calls/types";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { useCallControls } from "../hooks/use-call-controls";
import { CallStatusText } from "./CallStatusText";

export const CALL_BANNER_HEIGHT = 48;

export const CallBanner = ({ session }: { session: CallSession }) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { mute, hangUp } = useCallControls(session);
  const title = useAppSelector((state) =>
    selectIsContentHidden(state) ? "Call in progress" : selectCallTitle(state)
  );

  return (
    <View style={[styles.banner, { paddingTop: insets.top }]}>
      <Touchable
        aria-label={`Return to call: ${title}`}
        onPress={() => dispatch(sessionChanged({ isMinimized: false }))}
        style={styles.summary}
      >
        <Icon icon={Phone} size={18} color="success" />
        <Text
          variant="label"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <CallStatusText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={mute.isOn}
        icon={mute.icon}
        iconSize={20}
        label={mute.label}
        onPress={mute.onPress}
      />
      <IconButton
        icon={hangUp.icon}
        iconSize={20}
        color="error"
        label={hangUp.label}
        onPress={hangUp.onPress}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.md,
    backgroundColor: colors.successSurface
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    height: CALL_BANNER_HEIGHT,
    paddingLeft: spacing.gutter
  },
  title: { flexShrink: 1 }
}));
