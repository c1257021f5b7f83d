import MicOff from "lucide-react-native/icons/mic-off";
import { View } from "react-native";
import { useServices } from "core/services";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/hooks";
import { selectDisplayName, selectProfile } from "store/profiles/selectors";
import type { Tile } from "../utils/tiles";

const COMPACT_AVATAR_SIZE = 44;
const STATUS_TEXTS = { connecting: "Connecting…", reconnecting: "Reconnecting…", connected: null };

type Props = { tile: Tile; avatarSize: number; isInset?: boolean };

export const ParticipantTile = ({ tile, avatarSize, isInset }: Props) => {
  const styles = useStyles();
  const { VideoView } = useServices();
  const name = useAppSelector((state) => selectDisplayName(state, tile.userId));
  const photoPath = useAppSelector((state) => selectProfile(state, tile.userId)?.avatar_path);
  const label = tile.isLocal ? "You" : name;
  const isCompact = !isInset && avatarSize < COMPACT_AVATAR_SIZE;
  const statusText = STATUS_TEXTS[tile.status];

  return (
    <View
      accessible
      role="img"
      aria-label={[label, tile.isMuted && "muted", statusText].filter(Boolean).join(", ")}
      style={[styles.tile, isInset && styles.inset]}
    >
      {tile.streamUrl ? (
        <VideoView streamUrl={tile.streamUrl} isMirrored={tile.isMirrored} isOnTop={isInset} />
      ) : (
        <View style={[isCompact && styles.raised, statusText && styles.dimmed]}>
          <Avatar
            id={tile.userId ?? tile.key}
            name={name}
            photoPath={photoPath}
            size={avatarSize}
          />
        </View>
      )}
      {!isInset && (
        <View style={styles.footer}>
          <Text
            variant="caption"
            weight="medium"
            color="onMedia"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {statusText ? `${label} · ${statusText}` : label}
          </Text>
        </View>
      )}
      {tile.isMuted && (
        <View style={styles.mutedBadge}>
          <Icon icon={MicOff} size={16} color="onMedia" />
        </View>
      )}
      {tile.isSpeaking && <View style={styles.speakingOutline} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.surface
  },
  inset: { borderWidth: 2, borderColor: colors.background, backgroundColor: colors.surfaceStrong },
  // Lifts a small tile's avatar clear of the name.
  raised: { marginBottom: spacing.xxxl },
  dimmed: { opacity: 0.5 },
  footer: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: "row"
  },
  name: {
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.backdrop
  },
  mutedBadge: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop
  },
  speakingOutline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.card
  }
}));
