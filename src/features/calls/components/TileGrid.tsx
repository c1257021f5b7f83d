import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { getColumnCount, type Tile } from "../utils/tiles";
import { ParticipantTile } from "./ParticipantTile";

const MAX_AVATAR_SIZE = 72;
const MIN_AVATAR_SIZE = 28;
const AVATAR_TO_TILE_HEIGHT_RATIO = 0.36;

export const TileGrid = ({ tiles }: { tiles: Tile[] }) => {
  const [height, setHeight] = useState(0);
  const columnCount = getColumnCount(tiles.length);
  const rowCount = Math.ceil(tiles.length / columnCount);
  const fittedSize = Math.round((height / rowCount) * AVATAR_TO_TILE_HEIGHT_RATIO);
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.max(MIN_AVATAR_SIZE, fittedSize));
  const cellSize = { width: `${100 / columnCount}%`, height: `${100 / rowCount}%` } as const;

  // One wrapping row instead of nested ones, so that no video is remounted when somebody joins.
  return (
    <View style={styles.grid} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={styles.cells}>
        {tiles.map((tile) => (
          <View key={tile.key} style={[styles.cell, cellSize]}>
            <ParticipantTile tile={tile} avatarSize={avatarSize} />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -spacing.xs },
  cells: { position: "absolute", inset: 0, flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, padding: spacing.xs }
});
