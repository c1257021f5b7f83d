import { useState } from "react";
import { useServices } from "core/services";
import { Text } from "shared/components/Text";
import { formatCount } from "shared/utils/text";
import { selectBlockSecondsRemaining } from "store/app-lock/selectors";
import { checkPin, type PinCheck } from "store/app-lock/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectPinLength } from "store/settings/selectors";
import { PinEntry, type PinEntryProps } from "./PinEntry";

const describeFailure = (check: PinCheck | null): string | undefined => {
  if (!check) return "Couldn’t check your PIN. Try again.";
  if (check.attemptsRemaining === 0) return undefined;
  return `Wrong PIN. ${formatCount(check.attemptsRemaining, "try", "tries")} left.`;
};

type Props = Pick<PinEntryProps, "title" | "prompt" | "illustration" | "extraKey" | "footer"> & {
  onCorrectPin: () => void;
};

/** Asks for the saved PIN. Wrong attempts count toward the block wherever it is shown. */
export const CurrentPinEntry = ({ onCorrectPin, ...props }: Props) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const pinLength = useAppSelector(selectPinLength);
  const blockSecondsRemaining = useAppSelector(selectBlockSecondsRemaining);
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string>();
  const isBlocked = blockSecondsRemaining > 0;

  const handleChange = async (enteredPin: string) => {
    const isChecking = pin.length === pinLength;
    if (isChecking) return;
    setPin(enteredPin);
    setError(undefined);
    if (enteredPin.length < pinLength) return;

    const check = await dispatch(checkPin(enteredPin)).catch(() => null);
    setPin("");
    if (check?.isCorrect) return onCorrectPin();
    haptics.play("error");
    setError(describeFailure(check));
  };

  return (
    <PinEntry
      {...props}
      pin={pin}
      minLength={pinLength}
      maxLength={pinLength}
      onChange={handleChange}
      disabled={isBlocked}
      error={isBlocked ? "Too many wrong PINs." : error}
      status={
        isBlocked && (
          <Text role="timer" variant="label" weight="semibold" align="center">
            Try again in {formatCount(blockSecondsRemaining, "second")}
          </Text>
        )
      }
    />
  );
};
