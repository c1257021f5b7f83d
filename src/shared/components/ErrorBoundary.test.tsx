import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithProviders } from "testing/render";
import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./Text";

it("mounts a tree that threw again after Try again", async () => {
  // React reports every caught render error to the console.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const getLabel = jest.fn((): string => {
    throw new Error("render failed");
  });
  const Page = () => <Text>{getLabel()}</Text>;
  await renderWithProviders(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>
  );

  getLabel.mockReturnValue("Recovered");
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
  consoleError.mockRestore();
});
