import { useFormikContext } from "formik";
import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useImagePicker } from "shared/hooks/use-image-picker";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import type { ProfileValues } from "../hooks/use-profile-form";

const PHOTO_PIXELS = 512;

export const ProfilePhotoField = () => {
  const { values, setFieldValue } = useFormikContext<ProfileValues>();
  const accountId = useAppSelector(selectAccountId);
  const { showMenu } = useDrawer();
  const pickImages = useImagePicker();

  const pickPhoto = async (source: "library" | "camera") => {
    const [image] = await pickImages({ source, maxDimension: PHOTO_PIXELS, isSquare: true });
    if (image) await setFieldValue("photo", image.uri);
  };

  const showPhotoMenu = () =>
    showMenu({
      title: "Profile photo",
      actions: [
        { label: "Choose from library", icon: ImageIcon, onPress: () => pickPhoto("library") },
        { label: "Take a photo", icon: Camera, onPress: () => pickPhoto("camera") },
        values.photo !== null && {
          label: "Remove photo",
          icon: Trash,
          isDestructive: true,
          onPress: () => setFieldValue("photo", null)
        }
      ]
    });

  return (
    <Touchable onPress={showPhotoMenu} style={styles.field}>
      <Avatar id={accountId ?? ""} name={values.name} photoPath={values.photo} size={96} />
      <Text variant="label" weight="semibold" color="accent">
        {values.photo ? "Change photo" : "Add photo"}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  field: { alignSelf: "center", alignItems: "center", gap: spacing.lg, padding: spacing.xs }
});
