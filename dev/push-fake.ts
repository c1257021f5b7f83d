import { v4 as createUuid } from "uuid";
import type { AppNotification, NotificationPermission, PushGateway } from "core/services/platform";
import { createEmitter } from "shared/utils/emitter";

const PERMISSION_KEY = "preview:notification-permission";
const TOKEN_KEY = "preview:push-token";

const received = createEmitter<AppNotification>();
const opened = createEmitter<AppNotification>();

const getPermission = async () =>
  (localStorage.getItem(PERMISSION_KEY) ?? "granted") as NotificationPermission;

const getToken = (): string => {
  const token = localStorage.getItem(TOKEN_KEY) ?? createUuid();
  localStorage.setItem(TOKEN_KEY, token);
  return token;
};

export const previewPushGateway: PushGateway = {
  getPermission,
  requestPermission: async () => {
    if ((await getPermission()) === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
    return getPermission();
  },
  register: async () => ({
    platform: "android",
    token: (await getPermission()) === "granted" ? getToken() : null
  }),
  onTokenChange: () => () => {},
  onReceive: received.subscribe,
  onOpen: opened.subscribe,
  setForegroundFilter: () => {},
  setBadgeCount: async () => {},
  dismiss: async () => {}
};
