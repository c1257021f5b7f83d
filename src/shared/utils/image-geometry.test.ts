import { getImageGeometry } from "./image-geometry";

it("scales the longer side down to maxDimension", () => {
  const { size } = getImageGeometry({ width: 3_000, height: 4_000 }, { maxDimension: 2_000 });
  expect(size).toEqual({ width: 1_500, height: 2_000 });
});

it("does not enlarge a small image", () => {
  const { size } = getImageGeometry({ width: 300, height: 200 }, { maxDimension: 2_000 });
  expect(size).toEqual({ width: 300, height: 200 });
});

it("crops the center square", () => {
  const { crop } = getImageGeometry(
    { width: 400, height: 200 },
    { maxDimension: 512, isSquare: true }
  );
  expect(crop).toEqual({ originX: 100, originY: 0, width: 200, height: 200 });
});

it("keeps at least one pixel of an extreme panorama", () => {
  const { size } = getImageGeometry({ width: 20_000, height: 2 }, { maxDimension: 2_000 });
  expect(size.height).toBe(1);
});
