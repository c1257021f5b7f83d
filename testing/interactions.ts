import { act, fireEvent, screen } from "@testing-library/react-native";

/** Also lets the promises that the press started settle. */
export const pressButton = (name: string | RegExp): Promise<void> =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

export const fillField = (label: string, text: string): Promise<void> =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const enterPin = async (pin: string): Promise<void> => {
  for (const digit of pin) await pressButton(digit);
};
