type Size = { width: number; height: number };

type ImageGeometry = { crop: Size & { originX: number; originY: number }; size: Size };

/** Returns the centered region of `image` to keep, and the size to scale that region down to. */
export const getImageGeometry = (
  image: Size,
  { maxDimension, isSquare = false }: { maxDimension: number; isSquare?: boolean }
): ImageGeometry => {
  const shorterSide = Math.min(image.width, image.height);
  const width = isSquare ? shorterSide : image.width;
  const height = isSquare ? shorterSide : image.height;
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((image.width - width) / 2),
      originY: Math.floor((image.height - height) / 2),
      width,
      height
    },
    size: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale))
    }
  };
};
