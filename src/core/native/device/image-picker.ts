import { Camera } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { ImagePicker, ImagePickOptions, PickedImage } from "core/services/device";
import { getImageGeometry } from "shared/utils/image-geometry";
import { trackSystemDialog } from "./system-dialogs";

const JPEG_QUALITY = 0.8;

const resizeImage = async (uri: string, options: ImagePickOptions): Promise<PickedImage> => {
  const context = ImageManipulator.manipulate(uri);
  // Rendering applies the EXIF orientation, which the picker's own width and height may ignore.
  const original = await context.renderAsync();
  const { crop, size } = getImageGeometry(original, options);
  const resized = await context.crop(crop).resize(size).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri: saved.uri, width: saved.width, height: saved.height };
};

export const imagePicker: ImagePicker = {
  pickImages: async (options) => {
    const { source, selectionLimit = 1 } = options;
    // The app declares the camera permission for calls, so the picker leaves asking to the app.
    if (
      source === "camera" &&
      !(await trackSystemDialog(Camera.requestCameraPermissionsAsync)).granted
    ) {
      return { status: "denied" };
    }

    const response = await trackSystemDialog(() =>
      source === "camera"
        ? launchCamera({ mediaType: "photo" })
        : launchImageLibrary({ mediaType: "photo", selectionLimit })
    );
    if (response.didCancel) return { status: "cancelled" };
    if (response.errorCode === "permission") return { status: "denied" };
    if (response.errorCode === "camera_unavailable") return { status: "unavailable" };
    if (response.errorCode) throw new Error(`Image picker failed: ${response.errorMessage}`);

    // One at a time, because a decoded photo takes tens of megabytes.
    const images: PickedImage[] = [];
    for (const { uri } of response.assets ?? []) {
      if (uri) images.push(await resizeImage(uri, options));
    }
    return { status: "picked", images };
  }
};
