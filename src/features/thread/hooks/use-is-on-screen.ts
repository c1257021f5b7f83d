import { useIsFocused } from "@react-navigation/native";
import { selectIsLocked } from "store/app-lock/selectors";
import { selectIsCallScreenVisible } from "store/calls/selectors";
import { selectIsForeground } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";

/** Whether the user can see the current screen. The lock and a call cover it. */
export const useIsOnScreen = (): boolean => {
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(
    (state) =>
      selectIsForeground(state) && !selectIsLocked(state) && !selectIsCallScreenVisible(state)
  );
  return isFocused && isAppVisible;
};
