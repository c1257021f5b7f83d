import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, useTheme } from "core/theme";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const TONES = {
  neutral: { icon: Info, fill: "surface", border: "divider", content: "textMuted" },
  accent: { icon: Info, fill: "accentSurface", border: "accentSurface", content: "accent" },
  warning: {
    icon: TriangleAlert,
    fill: "warningSurface",
    border: "warningSurface",
    content: "warning"
  },
  error: { icon: CircleAlert, fill: "errorSurface", border: "error", content: "error" }
} as const;

type Props = {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export const Notice = ({ message, tone = "neutral", icon, action, style }: Props) => {
  const { colors } = useTheme();
  const { icon: defaultIcon, fill, border, content } = TONES[tone];
  const isError = tone === "error";
  useAnnouncement(isError && message ? message : undefined);
  if (!message) return null;

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <Icon icon={icon ?? defaultIcon} size={18} color={content} />
      <View style={styles.body}>
        <Text role={isError ? "alert" : undefined} variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton size="small" {...action} style={styles.action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    paddingVertical: spacing.lg
  },
  // The action moves to its own line when it would leave the message less than this flexBasis.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 158 },
  action: { marginVertical: -spacing.md }
});
