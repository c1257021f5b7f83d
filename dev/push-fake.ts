import { v4 as createUuid } from "uuid";
import type { AppNotification, NotificationPermission, PushGateway } from "core/services/platform";
import { createEmitter } from "shared/utils/emitter";
import { API_URL } from "./services/platform/api-url";

const POLL_INTERVAL_MS = 1_000;
const PERMISSION_KEY = "preview:notification-permission";
const TOKEN_KEY = "preview:push-token";
const CURSOR_KEY = "preview:push-cursor";

type DevPush = Omit<AppNotification, "id"> & {
  id: number;
  badge: number | null;
};

const deliveries = createEmitter<AppNotification>();
const taps = createEmitter<AppNotification>();
export const presentationChanges = createEmitter();

let shouldShowInForeground = (_notification: AppNotification) => true;

const setPresented = (presented: AppNotification[]) => {
  pushFake.presented = presented;
  presentationChanges.emit();
};

/** Stands in for the system's notification center. The console has it as `window.pushFake`. */
export const pushFake = {
  /** Everything that has arrived, oldest first. */
  log: [] as AppNotification[],
  presented: [] as AppNotification[],
  badgeCount: 0,
  /** Delivers a push or a local alert. Pass an item of `log` to replay it. */
  deliver: (notification: AppNotification): void => {
    pushFake.log.push(notification);
    const isForeground = document.visibilityState === "visible";
    const isSilent = notification.data.type === "call";
    if (isForeground ? shouldShowInForeground(notification) : !isSilent) {
      setPresented([
        ...pushFake.presented.filter(({ id }) => id !== notification.id),
        notification
      ]);
    }
    deliveries.emit(notification);
  },
  /** Taps a presented notification, by default the newest. */
  open: (notification?: AppNotification): void => {
    const target = notification ?? pushFake.presented.at(-1);
    setPresented(pushFake.presented.filter(({ id }) => id !== target?.id));
    if (target) taps.emit(target);
  }
};

Object.assign(window, { pushFake });

/** Fetches what the development server's push sender has recorded for this phone. */
const fetchPushes = async (token: string): Promise<void> => {
  const cursor = localStorage.getItem(CURSOR_KEY) ?? 0;
  const response = await fetch(`${API_URL}/dev/pushes?token=${token}&after=${cursor}`);
  const { items }: { items: DevPush[] } = await response.json();
  for (const { id, title, body, data, badge } of items) {
    localStorage.setItem(CURSOR_KEY, String(id));
    if (badge !== null && document.visibilityState !== "visible") pushFake.badgeCount = badge;
    pushFake.deliver({ id: `push-${id}`, title, body, data });
  }
};

const pollPushes = async (): Promise<void> => {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token && navigator.onLine) await fetchPushes(token).catch(() => undefined);
  setTimeout(pollPushes, POLL_INTERVAL_MS);
};

const getPermission = async () =>
  (localStorage.getItem(PERMISSION_KEY) ?? "granted") as NotificationPermission;

export const createPreviewPushGateway = (): PushGateway => {
  void pollPushes();
  return {
    platform: "android",
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === "undetermined") localStorage.removeItem(PERMISSION_KEY);
      return getPermission();
    },
    register: async () => {
      if ((await getPermission()) !== "granted") return null;
      const token = localStorage.getItem(TOKEN_KEY) ?? createUuid();
      localStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onTokenChange: () => () => {},
    onReceive: deliveries.subscribe,
    onOpen: taps.subscribe,
    setForegroundFilter: (shouldShow) => void (shouldShowInForeground = shouldShow),
    setBadgeCount: async (count) => void (pushFake.badgeCount = count),
    dismiss: async (isMatch) =>
      setPresented(pushFake.presented.filter((notification) => !isMatch(notification)))
  };
};
