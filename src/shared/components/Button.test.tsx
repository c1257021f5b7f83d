import { screen, userEvent } from "@testing-library/react-native";
import { renderWithProviders } from "testing/render";
import { Button } from "./Button";

it("ignores presses while busy", async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isBusy onPress={onPress} />);
  await userEvent.press(screen.getByRole("button", { name: "Save", busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});
