import Calendar from "lucide-react-native/icons/calendar";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";

type Props = { title: string; subtitle: string; icon?: IconComponent; isMuted?: boolean };

export const CardHeading = ({ title, subtitle, icon = Calendar, isMuted }: Props) => (
  <View style={styles.heading}>
    <Icon icon={icon} color={isMuted ? "textMuted" : "accent"} />
    <View style={styles.texts}>
      <Text
        variant="label"
        weight="semibold"
        color={isMuted ? "textMuted" : "text"}
        numberOfLines={2}
      >
        {title}
      </Text>
      <Text variant="label" color="textMuted">
        {subtitle}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 }
});
