export type Size = { width: number; height: number };

const MAX_THUMBNAIL_WIDTH = 280;
const MAX_THUMBNAIL_HEIGHT = 320;
const MIN_ASPECT_RATIO = 1 / 2;
const MAX_ASPECT_RATIO = 3;

/**
 * Returns the frame of a photo in the thread from its stored dimensions, so the row has its
 * final height before the image loads. Extreme ratios are cropped.
 */
export const getThumbnailFrame = (photo: Size): { maxWidth: number; aspectRatio: number } => {
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO
  );
  return {
    maxWidth: Math.min(MAX_THUMBNAIL_WIDTH, MAX_THUMBNAIL_HEIGHT * aspectRatio),
    aspectRatio
  };
};

/** Returns the largest size with the ratio of `photo` that fits in `viewport`. */
export const getContainedSize = (photo: Size, viewport: Size): Size => {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
};

/** Limits a pan `offset` on one axis so that no edge of the zoomed photo enters the viewport. */
export const clampPanOffset = (
  offset: number,
  photoLength: number,
  viewportLength: number
): number => {
  "worklet";
  const limit = Math.max(0, (photoLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
};
