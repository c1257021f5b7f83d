import { enableLock } from "store/app-lock/thunks";
import { lockTimeoutChanged } from "store/settings/slice";
import { createTestStore, type TestContext } from "./store";

export const TEST_PIN = "2580";

/** Returns an app that was just launched with the lock on and a timeout of 0. */
export const createLockedContext = async (): Promise<TestContext> => {
  const { store, services } = await createTestStore();
  store.dispatch(lockTimeoutChanged(0));
  await store.dispatch(enableLock(TEST_PIN));
  await store.dependencies.persistence.flush();
  store.stop();
  return createTestStore({ services });
};
