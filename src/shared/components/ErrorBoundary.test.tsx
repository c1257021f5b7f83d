import { screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./Text";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

// React reports every caught render error to the console.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

const renderFailingPage = async () => {
  const getLabel = jest.fn((): string => {
    throw new Error("render failed");
  });
  const Page = () => <Text>{getLabel()}</Text>;
  await renderWithProviders(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>
  );
  return getLabel;
};

it("hides the splash screen when the first render throws", async () => {
  await renderFailingPage();

  expect(hideSplashScreen).toHaveBeenCalled();
});

it("mounts the tree again after Try again", async () => {
  const getLabel = await renderFailingPage();
  getLabel.mockReturnValue("Recovered");

  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
