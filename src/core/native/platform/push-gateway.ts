import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { AppNotification, NotificationPermission, PushGateway } from "core/services/platform";
import { trackSystemDialog } from "../device/system-dialogs";

/** The server names one of these ids in each push. The call adapter creates its own channel. */
const CHANNEL_NAMES = { messages: "Messages", reminders: "Meetings and reminders" };

const toAppNotification = ({ request }: Notifications.Notification): AppNotification => ({
  id: request.identifier,
  title: request.content.title,
  body: request.content.body,
  data: request.content.data ?? {}
});

const toPermission = (
  response: Notifications.NotificationPermissionsStatus
): NotificationPermission => {
  // On Android `granted` ignores the switch in the system's settings, and `status` is "denied"
  // before the first prompt.
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  return response.canAskAgain && !response.granted ? "undetermined" : "denied";
};

const getPermission = async () => toPermission(await Notifications.getPermissionsAsync());

/** Android shows no permission prompt until a channel exists. */
const createChannels = async (): Promise<void> => {
  if (Platform.OS !== "android") return;
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE
    });
  }
};

const getPushToken = async (): Promise<string | null> => {
  if ((await getPermission()) !== "granted") return null;
  await createChannels();
  // On Android this rejects when the build has no push credentials.
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => data,
    () => null
  );
};

/** The library keeps the last tap until it is cleared, and would repeat it after a reload. */
const consumeLaunchResponse = (): Notifications.NotificationResponse | null => {
  const response = Notifications.getLastNotificationResponse();
  if (response) Notifications.clearLastNotificationResponse();
  return response;
};

export const createPushGateway = (): PushGateway => {
  // Read once, because two subscribers need it.
  const launchResponse = consumeLaunchResponse();
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    getPermission,
    requestPermission: async () => {
      await createChannels();
      return toPermission(await trackSystemDialog(() => Notifications.requestPermissionsAsync()));
    },
    register: getPushToken,
    onTokenChange: (listener) => {
      // Every request for the token emits it again, so an unfiltered listener would loop.
      let lastToken: unknown;
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        listener();
      });
      return () => subscription.remove();
    },
    onReceive: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toAppNotification(notification))
      );
      return () => subscription.remove();
    },
    onOpen: (listener) => {
      if (launchResponse) listener(toAppNotification(launchResponse.notification));
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        listener(toAppNotification(response.notification));
      });
      return () => subscription.remove();
    },
    setForegroundFilter: (shouldShow) =>
      Notifications.setNotificationHandler({
        handleNotification: async (notification) => {
          const isShown = shouldShow(toAppNotification(notification));
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false
          };
        }
      }),
    setBadgeCount: async (count) => {
      // Android derives the badge from the notifications, and a count of 0 there cancels all of
      // them, including a ringing call.
      if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
    },
    dismiss: async (isMatch) => {
      const presented = (await Notifications.getPresentedNotificationsAsync()).map(
        toAppNotification
      );
      await Promise.all(
        presented.filter(isMatch).map(({ id }) => Notifications.dismissNotificationAsync(id))
      );
    }
  };
};
