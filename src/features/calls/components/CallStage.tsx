import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { selectIsGroupCall, selectJoinedCall, selectTransportState } from "store/calls/selectors";
import type { CallSession } from "store/calls/types";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { buildTiles } from "../utils/tiles";
import { AudioOnlyList } from "./AudioOnlyList";
import { ParticipantTile } from "./ParticipantTile";
import { TileGrid } from "./TileGrid";

/** A group is a grid. In a direct call the peer fills the stage, under an inset of the user. */
export const CallStage = ({ session }: { session: CallSession }) => {
  const isGroup = useAppSelector(selectIsGroupCall);
  const { localTile, peerTiles } = buildTiles({
    session,
    accountId: useAppSelector(selectAccountId),
    participants: useAppSelector(selectJoinedCall)?.participants ?? [],
    transport: useAppSelector(selectTransportState)
  });
  const hasInset = !isGroup && peerTiles.length > 0;
  const tiles = hasInset ? peerTiles : [...peerTiles, localTile];

  return (
    <View style={styles.stage}>
      <TileGrid tiles={tiles.filter((tile) => tile.hasVideoSlot)} />
      <AudioOnlyList tiles={tiles.filter((tile) => !tile.hasVideoSlot)} />
      {hasInset && (
        <View style={styles.inset}>
          <ParticipantTile tile={localTile} avatarSize={40} isInset />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.lg },
  inset: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    width: "28%",
    aspectRatio: 3 / 4
  }
});
