import { getVideoEncoding } from "./video-quality";

it.each([
  [2, 1_500_000, 720],
  [3, 800_000, 540],
  [6, 300_000, 270],
  [8, 150_000, 180]
])("with %i participants sends %i bps at %ip", (participantCount, maxBitrate, height) => {
  const expected = { maxBitrate, scaleResolutionDownBy: 720 / height };

  expect(getVideoEncoding(participantCount)).toEqual(expected);
});
