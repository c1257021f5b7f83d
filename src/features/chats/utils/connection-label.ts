import { selectIsConnected } from "store/connection/selectors";
import type { RootState } from "store/types";

export const selectConnectionLabel = (state: RootState): string | undefined =>
  selectIsConnected(state) ? undefined : "Connecting…";
