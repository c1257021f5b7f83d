import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "core/services";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { Screen } from "shared/components/Screen";
import { Text } from "shared/components/Text";
import { AccountSection } from "../components/AccountSection";
import { NotificationsSection } from "../components/NotificationsSection";
import { PrivacySection } from "../components/PrivacySection";
import { ProfileCard } from "../components/ProfileCard";
import { ThemeSection } from "../components/ThemeSection";

export const SettingsPage = () => {
  const { appInfo } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Screen hasBottomInset={false}>
      <DetailHeader title="Settings" />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ProfileCard />
        <ThemeSection />
        <PrivacySection />
        <NotificationsSection />
        <AccountSection />
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          Kithline {appInfo.version}
        </Text>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ version: { padding: spacing.xl } });
