import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import type { CallSession } from "store/calls/types";
import { useCallControls } from "../hooks/use-call-controls";
import { RoundControl } from "./RoundControl";

type Props = { session: CallSession; shape: "bar" | "round" };

export const CallControls = ({ session, shape }: Props) => {
  const styles = useStyles();
  const { mute, camera, flip, speaker, hangUp } = useCallControls(session);
  const controls =
    shape === "bar" ? [mute, camera, flip, speaker, hangUp] : [mute, camera, speaker, hangUp];

  return (
    <View style={styles[shape]}>
      {controls.map((control) => (
        <RoundControl key={control.label} shape={shape} {...control} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.lg,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
    borderRadius: radius.drawer,
    backgroundColor: colors.surface
  },
  round: { flexDirection: "row", padding: spacing.gutter, paddingBottom: spacing.xxxl }
}));
