import { useState, type ReactNode } from "react";
import { useServices } from "core/services";
import { Button } from "shared/components/Button";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "store/app-lock/thunks";
import { PinEntry } from "./PinEntry";

type Props = { illustration: ReactNode; onConfirmedPin: (pin: string) => void };

/** Asks for a PIN twice. */
export const NewPinEntry = ({ illustration, onConfirmedPin }: Props) => {
  const { haptics } = useServices();
  const [chosenPin, setChosenPin] = useState<string>();
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string>();

  const choosePin = () => {
    setChosenPin(pin);
    setPin("");
    setError(undefined);
  };

  const handleRepeatChange = (repeatedPin: string) => {
    if (repeatedPin.length !== chosenPin?.length) return setPin(repeatedPin);
    setPin("");
    if (repeatedPin === chosenPin) return onConfirmedPin(chosenPin);
    haptics.play("error");
    setChosenPin(undefined);
    setError("The PINs didn’t match. Choose one again.");
  };

  if (chosenPin) {
    return (
      <PinEntry
        title="Confirm your PIN"
        prompt="Enter the same digits again"
        illustration={illustration}
        pin={pin}
        minLength={chosenPin.length}
        maxLength={chosenPin.length}
        onChange={handleRepeatChange}
      />
    );
  }

  return (
    <PinEntry
      title="Choose a PIN"
      prompt={`Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
      illustration={illustration}
      pin={pin}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      onChange={setPin}
      error={pin === "" ? error : undefined}
      footer={
        <Button label="Continue" disabled={pin.length < MIN_PIN_LENGTH} onPress={choosePin} />
      }
    />
  );
};
