import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { selectFirstFailure, selectHasUnsentWrite } from "store/calendar/selectors";
import { selectIsConnected } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";
import { Caption } from "./Caption";

export const SyncCaption = ({ itemId }: { itemId: string }) => {
  const hasFailed = useAppSelector((state) => selectFirstFailure(state, itemId) !== undefined);
  const isWaiting = useAppSelector(
    (state) => !selectIsConnected(state) && selectHasUnsentWrite(state, itemId)
  );
  if (hasFailed)
    return <Caption icon={CircleAlert} color="error" text="Not saved – tap to review" />;
  return isWaiting ? <Caption icon={CloudOff} text="Syncs when you’re back online" /> : null;
};
