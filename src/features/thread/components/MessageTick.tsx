import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "shared/components/Icon";

// "Read" is also drawn heavier, so that color is not its only difference from "Delivered".
const TICKS = {
  pending: { label: "Sending", icon: Clock, color: "textMuted", strokeWidth: 2 },
  sent: { label: "Sent", icon: Check, color: "textMuted", strokeWidth: 2 },
  delivered: { label: "Delivered", icon: CheckCheck, color: "textMuted", strokeWidth: 1.75 },
  read: { label: "Read", icon: CheckCheck, color: "accent", strokeWidth: 2.75 },
  failed: { label: "Not sent", icon: CircleAlert, color: "error", strokeWidth: 2 }
} as const;

export type TickStatus = keyof typeof TICKS;

type Props = { status: TickStatus; size?: number; style?: StyleProp<ViewStyle> };

export const MessageTick = ({ status, size = 16, style }: Props) => {
  const { label, ...icon } = TICKS[status];
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Icon {...icon} size={size} />
    </View>
  );
};
