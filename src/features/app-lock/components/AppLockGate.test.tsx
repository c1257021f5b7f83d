import { act, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { DrawerProvider, useDrawer } from "core/drawer";
import type { AppStatus } from "core/services/platform";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { showToast } from "shared/utils/toast";
import { selectSessionStatus } from "store/session/selectors";
import { enterPin, pressButton } from "testing/interactions";
import { createLockedContext, TEST_PIN } from "testing/app-lock";
import { createTestStore, type TestContext } from "testing/store";
import { AppProviders } from "../../../AppProviders";
import { AppLockGate } from "./AppLockGate";

const PrivatePage = () => {
  const { showMenu } = useDrawer();
  return (
    <Button label="Private chat" onPress={() => showMenu({ title: "Private menu", actions: [] })} />
  );
};

// The gate brings its own toast host, so it is not rendered inside the common harness.
const renderGate = async (context: TestContext, overlay?: ReactNode) => {
  render(
    <AppProviders services={context.services} store={context.store}>
      <AppLockGate overlay={overlay} isOverlayVisible={overlay !== undefined}>
        <DrawerProvider>
          <PrivatePage />
        </DrawerProvider>
      </AppLockGate>
    </AppProviders>
  );
  await act(async () => {});
  return context;
};

const setAppStatuses = async ({ services }: TestContext, ...statuses: AppStatus[]) => {
  for (const status of statuses) await act(async () => services.appState.setStatus(status));
};

it("hides the content at launch", async () => {
  await renderGate(await createLockedContext());
  expect(screen.getByText("Kithline is locked")).toBeOnTheScreen();
  expect(screen.getByText("Private chat", { includeHiddenElements: true })).not.toBeVisible();
});

it("shows the content after the correct PIN", async () => {
  await renderGate(await createLockedContext());
  await enterPin(TEST_PIN);
  expect(screen.getByText("Private chat")).toBeVisible();
});

it("says how many tries remain after a wrong PIN", async () => {
  await renderGate(await createLockedContext());
  await enterPin("1111");
  expect(screen.getByRole("alert")).toHaveTextContent("Wrong PIN. 4 tries left.");
});

it("hides a drawer that was open when the app locked", async () => {
  const context = await renderGate(await createLockedContext());
  await enterPin(TEST_PIN);
  await pressButton("Private chat");
  await setAppStatuses(context, "background", "active");
  expect(screen.getByText("Private menu", { includeHiddenElements: true })).not.toBeVisible();
});

it("draws no toast while locked", async () => {
  await renderGate(await createLockedContext());
  act(() => showToast("Omar is calling"));
  expect(screen.queryByText("Omar is calling")).toBeNull();
});

it("shows only the overlay during a call", async () => {
  await renderGate(await createLockedContext(), <Text>Incoming call</Text>);
  expect(screen.getByText("Incoming call")).toBeVisible();
  expect(screen.queryByText("Private chat")).toBeNull();
  expect(screen.queryByText("Kithline is locked")).toBeNull();
});

it("signs out when the PIN is forgotten", async () => {
  const { store } = await renderGate(await createLockedContext());
  await pressButton("Forgot PIN?");
  await pressButton("Sign out");
  expect(selectSessionStatus(store.getState())).toBe("signedOut");
});

describe("the app switcher's image", () => {
  it("is protected from the launch on", async () => {
    const { services } = await renderGate(await createLockedContext());
    expect(services.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
  });

  it("is protected again when the tree remounts in the same process", async () => {
    const context = await renderGate(await createLockedContext());
    screen.unmount();
    await renderGate(context);
    expect(context.services.screenPrivacy.setEnabled.mock.calls).toEqual([[true], [false], [true]]);
  });

  it("is not protected while the lock is off", async () => {
    const { services } = await renderGate(await createTestStore());
    expect(services.screenPrivacy.setEnabled).not.toHaveBeenCalled();
  });
});

describe("with biometrics enrolled", () => {
  const createContext = async ({ isMatch }: { isMatch: boolean }) => {
    const context = await createLockedContext();
    context.services.biometrics.getEnrolledKind.mockResolvedValue("face");
    context.services.biometrics.authenticate.mockResolvedValue(isMatch);
    return context;
  };

  it("unlocks without a PIN", async () => {
    await renderGate(await createContext({ isMatch: true }));
    expect(screen.getByText("Private chat")).toBeVisible();
  });

  it("does not prompt again when the cancelled prompt returns the focus", async () => {
    const context = await renderGate(await createContext({ isMatch: false }));
    await setAppStatuses(context, "inactive", "active");
    expect(context.services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  it("prompts again on the next visit", async () => {
    const context = await renderGate(await createContext({ isMatch: false }));
    await setAppStatuses(context, "background", "active");
    expect(context.services.biometrics.authenticate).toHaveBeenCalledTimes(2);
  });

  it("does not prompt over a call", async () => {
    const context = await createContext({ isMatch: true });
    await renderGate(context, <Text>Incoming call</Text>);
    expect(context.services.biometrics.authenticate).not.toHaveBeenCalled();
  });
});
