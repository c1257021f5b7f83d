import { useIsFocused } from "@react-navigation/native";
import { selectIsLocked } from "store/app-lock/selectors";
import { selectIsForeground } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";

/** Whether the user can see the current screen. */
export const useIsOnScreen = (): boolean => {
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(
    (state) => selectIsForeground(state) && !selectIsLocked(state)
  );
  return isFocused && isAppVisible;
};
