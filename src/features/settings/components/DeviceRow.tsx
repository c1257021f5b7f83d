import Smartphone from "lucide-react-native/icons/smartphone";
import type { DevicePublic } from "shared/api/generated";
import { Button } from "shared/components/Button";
import { ListRow } from "shared/components/ListRow";
import { useDateFormat } from "shared/hooks/use-date-format";
import { getDeviceName, useDeviceSignOut } from "../hooks/use-devices";

export const DeviceRow = ({ device }: { device: DevicePublic }) => {
  const { formatTimestamp } = useDateFormat();
  const { confirmSignOut, isSigningOut } = useDeviceSignOut(device);
  const name = getDeviceName(device);

  if (device.is_current) return <ListRow icon={Smartphone} title={name} subtitle="Active now" />;
  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={`Last active: ${formatTimestamp(device.last_active_at)}`}
      trailing={
        <Button
          label="Sign out"
          aria-label={`Sign out ${name}`}
          variant="secondary"
          size="small"
          isBusy={isSigningOut}
          onPress={confirmSignOut}
        />
      }
    />
  );
};
