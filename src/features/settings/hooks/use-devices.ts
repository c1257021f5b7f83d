import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useDrawer } from "core/drawer";
import { getErrorCode, useApiClient } from "shared/api";
import { listDevices, revokeDevice, type DevicePublic } from "shared/api/generated";
import { showErrorToast, showToast } from "shared/utils/toast";

const QUERY_KEY = ["devices"];

export const getDeviceName = (device: DevicePublic): string => device.name || "Unnamed phone";

export const useDevices = (): UseQueryResult<DevicePublic[]> => {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await listDevices({ client })).data.items
  });
};

export const useDeviceSignOut = (
  device: DevicePublic
): { confirmSignOut: () => Promise<void>; isSigningOut: boolean } => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { confirm } = useDrawer();
  const name = getDeviceName(device);

  const revocation = useMutation({
    mutationFn: () =>
      revokeDevice({ client, path: { device_id: device.id } }).catch((error: unknown) => {
        // The device has signed out by itself since the list was loaded.
        if (getErrorCode(error) !== "not_found") throw error;
      }),
    onError: (error) => showErrorToast(error),
    onSuccess: () => {
      showToast(`${name} was signed out`, { tone: "success" });
      queryClient.setQueryData<DevicePublic[]>(QUERY_KEY, (devices) =>
        devices?.filter(({ id }) => id !== device.id)
      );
    }
  });

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: `Sign out ${name}?`,
      message:
        "It loses access now. When it next connects, it erases its chats, unsent messages, contact groups and notes.",
      confirmLabel: "Sign out",
      isDestructive: true
    });
    if (isConfirmed) revocation.mutate();
  };

  return { confirmSignOut, isSigningOut: revocation.isPending };
};
