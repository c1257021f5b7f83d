import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { imagePicker } from "./image-picker";

const mockRequestCameraPermission = jest.fn();
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
  renderAsync: async () => ({
    width: 4_000,
    height: 3_000,
    release: jest.fn(),
    saveAsync: async () => ({ uri: "file:///resized.jpg", width: 512, height: 512 })
  })
};

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: () => mockRequestCameraPermission() }
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" }
}));
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}));

const pickFromLibrary = () =>
  imagePicker.pickImages({ source: "library", maxDimension: 512, isSquare: true });

const takePhoto = () => imagePicker.pickImages({ source: "camera", maxDimension: 512 });

it("returns the cropped and resized copy", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: "file:///original.heic" }] });

  expect(await pickFromLibrary()).toEqual({
    status: "picked",
    images: [{ uri: "file:///resized.jpg", width: 512, height: 512 }]
  });
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3_000,
    height: 3_000
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

it("reports a cancelled picker", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await pickFromLibrary()).toEqual({ status: "cancelled" });
});

it("rejects when the picker fails", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: "others", errorMessage: "no disk" });
  await expect(pickFromLibrary()).rejects.toThrow("no disk");
});

it("reports a refused camera permission", async () => {
  mockRequestCameraPermission.mockResolvedValue({ granted: false });
  expect(await takePhoto()).toEqual({ status: "denied" });
});

it("reports a phone without a camera", async () => {
  mockRequestCameraPermission.mockResolvedValue({ granted: true });
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: "camera_unavailable" });
  expect(await takePhoto()).toEqual({ status: "unavailable" });
});
