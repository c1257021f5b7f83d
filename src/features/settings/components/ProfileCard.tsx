import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Card } from "shared/components/Card";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";

export const ProfileCard = () => {
  const navigation = useNavigation();
  const profile = useAppSelector(selectOwnProfile);
  if (!profile) return null;

  return (
    <Card
      aria-label={`Edit profile, ${profile.display_name}, ${profile.email}`}
      onPress={() => navigation.navigate("EditProfile")}
      style={styles.card}
    >
      <Avatar
        id={profile.id}
        name={profile.display_name}
        photoPath={profile.avatar_path}
        size={56}
      />
      <View style={styles.names}>
        <Text variant="subheading" numberOfLines={1}>
          {profile.display_name}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {profile.email}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xl
  },
  names: { flex: 1 }
});
