import { act, fireEvent, screen } from "@testing-library/react-native";

/** Lets started promises settle, without awaiting a handler that waits for a confirmation. */
export const pressButton = (name: string | RegExp): Promise<void> =>
  act(async () => void fireEvent.press(screen.getByRole("button", { name })));

export const fillField = (label: string, text: string): Promise<void> =>
  act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));

export const enterPin = async (pin: string): Promise<void> => {
  for (const digit of pin) await pressButton(digit);
};
