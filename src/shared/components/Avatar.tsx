import { Image } from "expo-image";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, useTheme } from "core/theme";
import { useMediaSource } from "shared/api/use-media-source";
import { getInitials } from "shared/utils/text";
import type { IconComponent } from "./Icon";
import { Text } from "./Text";

export type AvatarProps = {
  /** Selects the tint, so that a person or group always has the same one. */
  id: string;
  name: string;
  /** The `avatar_path` that the server returned, or the URI of a local image. */
  photoPath?: string | null;
  /** Replaces the initials. */
  icon?: IconComponent;
  /** Shows a person glyph, because `name` is a label such as "Deleted account". */
  isAnonymous?: boolean;
  size?: number;
  isOnline?: boolean;
};

const hashString = (text: string): number =>
  [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);

export const Avatar = ({
  id,
  name,
  photoPath,
  icon,
  isAnonymous,
  size = 40,
  isOnline
}: AvatarProps) => {
  const styles = useStyles();
  const { avatarTints } = useTheme();
  const source = useMediaSource(photoPath);
  const tint = avatarTints[hashString(id) % avatarTints.length] ?? avatarTints[0];
  const initials = isAnonymous ? "" : getInitials(name);
  const Glyph = icon ?? (initials ? undefined : UserRound);
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.2) };
  const fontSize = Math.round(size * 0.36);

  return (
    <View aria-hidden>
      <View style={[styles.tile, shape, { backgroundColor: tint.fill }]}>
        {Glyph ? (
          <Glyph size={size / 2} color={tint.text} />
        ) : (
          <Text
            weight="semibold"
            allowFontScaling={false}
            style={{ color: tint.text, fontSize, lineHeight: size }}
          >
            {initials}
          </Text>
        )}
        {source && (
          <Image alt="" source={source} recyclingKey={id} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {isOnline && <View style={styles.onlineDot} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  onlineDot: {
    position: "absolute",
    right: -3,
    bottom: -3,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.online
  }
}));
