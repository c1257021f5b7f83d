import { createTestStore, type TestContext } from "testing/store";
import { signOut } from "../session/thunks";
import { selectIsLockEnabled } from "../settings/selectors";
import { lockTimeoutChanged, type LockTimeoutMinutes } from "../settings/slice";
import { selectBlockSecondsRemaining, selectIsContentHidden, selectIsLocked } from "./selectors";
import { checkPin, disableLock, enableLock, unlockWithBiometrics } from "./thunks";

const PIN = "258013";
const SECOND_MS = 1_000;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createStoreWithLock = async (timeoutMinutes: LockTimeoutMinutes = 1) => {
  const context = await createTestStore();
  context.store.dispatch(lockTimeoutChanged(timeoutMinutes));
  await Promise.all([context.store.dispatch(enableLock(PIN)), jest.advanceTimersByTimeAsync(10)]);
  return context;
};

const restartApp = async ({ store, services }: TestContext) => {
  store.stop();
  const restarted = await createTestStore({ services, isSignedIn: false });
  await jest.advanceTimersByTimeAsync(0);
  return restarted;
};

/** `clockShiftMs` moves only the wall clock, as the phone's date setting or its sleep does. */
const leaveApp = ({ services }: TestContext, durationMs: number, clockShiftMs = 0) => {
  services.appState.setStatus("background");
  jest.advanceTimersByTime(durationMs);
  jest.setSystemTime(Date.now() + clockShiftMs);
  services.appState.setStatus("active");
};

const enterWrongPins = async ({ store }: TestContext, count: number) => {
  for (let attempt = 0; attempt < count; attempt += 1) await store.dispatch(checkPin("000000"));
};

const isLocked = ({ store }: TestContext) => selectIsLocked(store.getState());

const isPinAccepted = async ({ store }: TestContext) =>
  (await store.dispatch(checkPin(PIN))).isCorrect;

describe("the timeout", () => {
  it.each<[LockTimeoutMinutes, number, boolean]>([
    [0, 0, true],
    [1, 59, false],
    [1, 60, true],
    [5, 299, false],
    [5, 300, true]
  ])("of %i minutes, after %i s away, leaves isLocked %s", async (minutes, seconds, expected) => {
    const context = await createStoreWithLock(minutes);
    leaveApp(context, seconds * SECOND_MS);
    expect(isLocked(context)).toBe(expected);
  });

  it("does not apply to a launch", async () => {
    expect(isLocked(await restartApp(await createStoreWithLock(5)))).toBe(true);
  });

  it("counts a clock that was set back as elapsed", async () => {
    const context = await createStoreWithLock(5);
    leaveApp(context, 20 * SECOND_MS, -HOUR_MS);
    expect(isLocked(context)).toBe(true);
  });

  it("counts the time that the phone slept", async () => {
    const context = await createStoreWithLock(5);
    leaveApp(context, SECOND_MS, HOUR_MS);
    expect(isLocked(context)).toBe(true);
  });

  it("does not unlock an app that was left while locked", async () => {
    const context = await restartApp(await createStoreWithLock(1));
    await context.store.dispatch(unlockWithBiometrics());
    leaveApp(context, SECOND_MS);
    expect(isLocked(context)).toBe(true);
  });

  it.each([
    [20, false],
    [60, true]
  ])("of 0 minutes, after %i s in a picker, leaves isLocked %s", async (seconds, expected) => {
    const context = await createStoreWithLock(0);
    context.services.systemDialogs.isOpen.mockReturnValue(true);
    leaveApp(context, seconds * SECOND_MS);
    expect(isLocked(context)).toBe(expected);
  });
});

describe("the block", () => {
  it("refuses even the correct PIN after five wrong ones", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 5);
    await jest.advanceTimersByTimeAsync(29 * SECOND_MS);
    expect(await isPinAccepted(context)).toBe(false);
  });

  it("counts down", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 5);
    await jest.advanceTimersByTimeAsync(12 * SECOND_MS);
    expect(selectBlockSecondsRemaining(context.store.getState())).toBe(18);
  });

  it("ends after 30 s", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 5);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(await isPinAccepted(context)).toBe(true);
  });

  it("survives a restart", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 5);
    const { store } = await restartApp(context);
    expect(selectBlockSecondsRemaining(store.getState())).toBe(30);
  });

  it("counts wrong PINs from before a restart", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 4);
    const restarted = await restartApp(context);
    await enterWrongPins(restarted, 1);
    expect(await isPinAccepted(restarted)).toBe(false);
  });

  it("is not shortened by setting the clock forward", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 5);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    expect(await isPinAccepted(context)).toBe(false);
  });

  it("starts counting again after a correct PIN", async () => {
    const context = await createStoreWithLock();
    await enterWrongPins(context, 4);
    await context.store.dispatch(checkPin(PIN));
    await enterWrongPins(context, 4);
    expect(await isPinAccepted(context)).toBe(true);
  });

  it("applies to biometrics too", async () => {
    const context = await restartApp(await createStoreWithLock());
    context.services.biometrics.authenticate.mockResolvedValue(true);
    await enterWrongPins(context, 5);
    await context.store.dispatch(unlockWithBiometrics());
    expect(isLocked(context)).toBe(true);
  });
});

describe("the stored PIN", () => {
  it("appears in neither storage", async () => {
    const { services } = await createStoreWithLock();
    const values = [...services.storage.items.values(), ...services.secureStorage.items.values()];
    expect(values.join()).not.toContain(PIN);
  });

  it("has a different hash each time that it is set", async () => {
    const hashes = [await createStoreWithLock(), await createStoreWithLock()].map(
      ({ services }) => JSON.parse(services.secureStorage.items.get("pin-hash") ?? "").hash
    );
    expect(hashes[0]).not.toBe(hashes[1]);
  });

  it.each([
    ["turning the lock off", disableLock],
    ["signing out", signOut]
  ])("is erased with the setting by %s", async (_name, createThunk) => {
    const { store, services } = await createStoreWithLock();
    await Promise.all([store.dispatch(createThunk()), jest.advanceTimersByTimeAsync(SECOND_MS)]);
    expect(selectIsLockEnabled(store.getState())).toBe(false);
    expect(services.secureStorage.items.has("pin-hash")).toBe(false);
  });
});

describe("the app switcher", () => {
  it("hides the content without locking", async () => {
    const context = await createStoreWithLock(0);
    context.services.appState.setStatus("inactive");
    expect(selectIsContentHidden(context.store.getState())).toBe(true);
    expect(isLocked(context)).toBe(false);
  });
});
