import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useDrawer } from "core/drawer";

/**
 * Asks before the screen is left while `hasChanges` is true.
 * Call the returned function after a save, to leave without the question.
 */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
  const navigation = useNavigation();
  const { confirm } = useDrawer();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: "Discard changes?",
        message: "What you entered here hasn’t been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
};
