import type { AppNotification, NotificationPermission, PushGateway } from "core/services/platform";
import { createEmitter } from "shared/utils/emitter";

export const createFakePushGateway = () => {
  const received = createEmitter<AppNotification>();
  const opened = createEmitter<AppNotification>();
  const tokenChanges = createEmitter();
  let shouldShow = (_notification: AppNotification) => true;

  const state = {
    permission: "granted" as NotificationPermission,
    /** What the user answers to the system's prompt. */
    promptAnswer: "granted" as NotificationPermission,
    token: "push-token",
    badgeCount: 0,
    presented: [] as AppNotification[]
  };
  const gateway: PushGateway = {
    platform: "ios",
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === "undetermined") state.permission = state.promptAnswer;
      return state.permission;
    },
    register: async () => (state.permission === "granted" ? state.token : null),
    onTokenChange: tokenChanges.subscribe,
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    setForegroundFilter: (filter) => void (shouldShow = filter),
    setBadgeCount: async (count) => void (state.badgeCount = count),
    dismiss: async (isMatch) => {
      state.presented = state.presented.filter((notification) => !isMatch(notification));
    }
  };

  return {
    ...gateway,
    state,
    deliver: (notification: AppNotification) => {
      if (shouldShow(notification)) state.presented.push(notification);
      received.emit(notification);
    },
    open: opened.emit,
    changeToken: (token: string) => {
      state.token = token;
      tokenChanges.emit();
    }
  };
};
