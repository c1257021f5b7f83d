import { clampPanOffset, getContainedSize, getThumbnailFrame } from "./photo-size";

describe("getThumbnailFrame", () => {
  it.each([
    ["limits a landscape photo by width", { width: 2000, height: 1000 }, 280, 2],
    ["limits a portrait photo by height", { width: 1500, height: 2000 }, 240, 0.75],
    ["crops a panorama", { width: 2000, height: 100 }, 280, 3],
    ["crops a long screenshot", { width: 100, height: 2000 }, 160, 0.5]
  ])("%s", (_name, photo, maxWidth, aspectRatio) => {
    expect(getThumbnailFrame(photo)).toEqual({ maxWidth, aspectRatio });
  });
});

it("getContainedSize fits the photo in the viewport", () => {
  const size = getContainedSize({ width: 2000, height: 1000 }, { width: 400, height: 800 });

  expect(size).toEqual({ width: 400, height: 200 });
});

describe("clampPanOffset", () => {
  it("stops at the edge of a photo larger than the viewport", () => {
    expect(clampPanOffset(-500, 800, 400)).toBe(-200);
  });

  it("centers a photo smaller than the viewport", () => {
    expect(clampPanOffset(50, 200, 400)).toBe(0);
  });
});
