import { shallowEqual } from "react-redux";
import { updateCurrentDevice, type DeviceUpdate } from "shared/api/generated";
import { selectIsConnected } from "../connection/selectors";
import { isCatchUpAction } from "../connection/slice";
import { signedOut } from "../session/actions";
import { selectAreNotificationsEnabled, selectIsLockEnabled } from "../settings/selectors";
import type { ListenerApi, RegisterListeners, RootState, StartListening } from "../types";
import { selectNotificationPermission } from "./selectors";
import { pushTokenChanged } from "./thunks";

export const RETRY_DELAY_MS = 15_000;

type DeviceFields = Omit<DeviceUpdate, "platform">;

const INPUT_SELECTORS = [
  selectAreNotificationsEnabled,
  selectIsLockEnabled,
  selectNotificationPermission
];

const haveInputsChanged = (state: RootState, previous: RootState) =>
  INPUT_SELECTORS.some((select) => select(state) !== select(previous));

/** Keeps some fields of this phone's device row current, with one request in flight at a time. */
const synchronizeFields = (
  startListening: StartListening,
  getFields: (listener: ListenerApi) => DeviceFields | Promise<DeviceFields>
): void => {
  let savedFields: DeviceFields | undefined;
  let lastRequest: Promise<unknown> = Promise.resolve();

  const saveFields = async (listener: ListenerApi): Promise<void> => {
    const { client, push } = listener.extra;
    const fields = await getFields(listener);
    if (shallowEqual(fields, savedFields) || !selectIsConnected(listener.getState())) return;
    // A request that fails may still have been applied.
    savedFields = undefined;
    await updateCurrentDevice({ client, body: { platform: push.platform, ...fields } });
    savedFields = fields;
  };

  startListening({ actionCreator: signedOut, effect: () => void (savedFields = undefined) });

  startListening({
    predicate: (action, state, previous) =>
      selectIsConnected(state) &&
      (isCatchUpAction(action) ||
        pushTokenChanged.match(action) ||
        haveInputsChanged(state, previous)),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      while (selectIsConnected(listener.getState())) {
        const request = lastRequest.then(() => saveFields(listener));
        const outcome = request.then(
          () => "saved",
          () => "failed"
        );
        lastRequest = outcome;
        if ((await outcome) === "saved") return;
        await listener.delay(RETRY_DELAY_MS);
      }
    }
  });
};

export const registerDeviceListeners: RegisterListeners = (startListening) => {
  synchronizeFields(startListening, ({ getState, extra }) => ({
    name: extra.appInfo.deviceName,
    notifications_enabled: selectAreNotificationsEnabled(getState()),
    // Notifications show outside the app, where the lock cannot cover them.
    hide_previews: selectIsLockEnabled(getState()),
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses_24_hour_clock: extra.locale.getSettings().uses24HourClock
  }));

  // Apart from the settings, because iOS may never answer a request for the token.
  synchronizeFields(startListening, async ({ extra }) => ({
    push_token: await extra.push.register()
  }));
};
