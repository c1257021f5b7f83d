import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { useImagePicker } from "shared/hooks/use-image-picker";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { Avatar, type AvatarProps } from "./Avatar";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const PHOTO_PIXELS = 512;

type Props = Pick<AvatarProps, "id" | "name" | "icon"> & {
  menuTitle: string;
  /** A path on the server, the URI of a picked image, or null. */
  value: string | null;
  onChange: (uri: string | null) => void;
};

/** An avatar whose photo can be chosen, taken or removed. It uploads nothing. */
export const PhotoField = ({ menuTitle, value, onChange, ...avatar }: Props) => {
  const { showMenu } = useDrawer();
  const isCompact = useIsCompactHeight();
  const pickImages = useImagePicker();

  const pickPhoto = async (source: "library" | "camera") => {
    const [image] = await pickImages({ source, maxDimension: PHOTO_PIXELS, isSquare: true });
    if (image) onChange(image.uri);
  };

  const showPhotoMenu = () =>
    showMenu({
      title: menuTitle,
      actions: [
        { label: "Choose from library", icon: ImageIcon, onPress: () => pickPhoto("library") },
        { label: "Take a photo", icon: Camera, onPress: () => pickPhoto("camera") },
        value !== null && {
          label: "Remove photo",
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(null)
        }
      ]
    });

  return (
    <Touchable onPress={showPhotoMenu} style={styles.field}>
      <Avatar {...avatar} photoPath={value} size={isCompact ? 72 : 96} />
      <Text variant="label" weight="semibold" color="accent">
        {value ? "Change photo" : "Add photo"}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  field: { alignSelf: "center", alignItems: "center", gap: spacing.lg, padding: spacing.xs }
});
