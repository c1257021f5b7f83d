import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { getErrorMessage } from "shared/api";
import type { DevicePublic } from "shared/api/generated";
import { DetailHeader } from "shared/components/DetailHeader";
import { ErrorState } from "shared/components/ErrorState";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { Text } from "shared/components/Text";
import { DeviceRow } from "../components/DeviceRow";
import { useDevices } from "../hooks/use-devices";

const renderDevice = (device: DevicePublic) => <DeviceRow key={device.id} device={device} />;

const DeviceList = ({ devices }: { devices: DevicePublic[] }) => {
  const otherDevices = devices.filter((device) => !device.is_current);
  return (
    <ScrollView>
      <SectionHeader title="This phone" />
      {devices.filter((device) => device.is_current).map(renderDevice)}
      <SectionHeader title="Other devices" />
      {otherDevices.map(renderDevice)}
      <Text variant="label" color="textMuted" style={styles.note}>
        {otherDevices.length > 0
          ? "Don’t recognize one? Sign it out, then change your password."
          : "You aren’t signed in anywhere else. Sign in on another phone and it will appear here."}
      </Text>
    </ScrollView>
  );
};

export const DevicesPage = () => {
  const { data: devices, error, isPending, isFetching, refetch } = useDevices();
  return (
    <Screen>
      <DetailHeader title="Devices" />
      {isPending && <SkeletonRows rowCount={3} />}
      {devices && <DeviceList devices={devices} />}
      {error && !devices && (
        <ErrorState
          title="Couldn’t load your devices"
          message={getErrorMessage(error)}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md }
});
