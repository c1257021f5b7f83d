import type { ImagePicker, ImagePickOptions, PickedImage } from "core/services/device";
import { getImageGeometry } from "shared/utils/image-geometry";

const createCanvas = (size: { width: number; height: number }) => {
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("Canvas has no 2d context");
  return { canvas, context };
};

const drawLandscape = (): HTMLCanvasElement => {
  const { canvas, context } = createCanvas({ width: 1600, height: 1200 });
  const sky = context.createLinearGradient(0, 0, 0, 900);
  sky.addColorStop(0, "#5B8DEF");
  sky.addColorStop(1, "#FFD9B0");
  const layers: [string | CanvasGradient, string][] = [
    [sky, "M0 0H1600V1200H0Z"],
    ["#FFF6DE", "M940 430a110 110 0 1 0 220 0a110 110 0 1 0-220 0"],
    ["#7C86B8", "M0 780L330 470L560 690L760 540L1120 820L1380 620L1600 790V1200H0Z"],
    ["#47608F", "M0 900L260 740L620 930L980 760L1600 960V1200H0Z"],
    ["#1F3F4D", "M0 1040Q420 900 820 1030T1600 1010V1200H0Z"]
  ];
  for (const [fillStyle, path] of layers) {
    context.fillStyle = fillStyle;
    context.fill(new Path2D(path));
  }
  return canvas;
};

const chooseFiles = (selectionLimit: number): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: selectionLimit > 1 });
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  });

const resizeImage = (
  image: ImageBitmap | HTMLCanvasElement,
  options: ImagePickOptions
): PickedImage => {
  const { crop, size } = getImageGeometry(image, options);
  const { canvas, context } = createCanvas(size);
  context.scale(size.width / crop.width, size.height / crop.height);
  context.drawImage(image, -crop.originX, -crop.originY);
  return { uri: canvas.toDataURL("image/jpeg", 0.8), ...size };
};

/** The camera draws a landscape, and the library is the browser's file chooser. */
export const imagePicker: ImagePicker = {
  pickImages: async (options) => {
    if (options.source === "camera") {
      return { status: "picked", images: [resizeImage(drawLandscape(), options)] };
    }
    const files = await chooseFiles(options.selectionLimit ?? 1);
    if (files.length === 0) return { status: "cancelled" };
    const bitmaps = await Promise.all(files.map((file) => createImageBitmap(file)));
    return { status: "picked", images: bitmaps.map((bitmap) => resizeImage(bitmap, options)) };
  }
};
