import fc from "fast-check";
import { countCodePoints } from "shared/utils/text";
import { createTitle } from "./drafts";
import { MAX_TITLE_LENGTH } from "./validation";

test.each([
  ["  Send the\n\nlease ", "Send the lease"],
  ["", "Photo"],
  ["😀".repeat(100), "😀".repeat(100)],
  ["a".repeat(98) + "👩‍🚀", `${"a".repeat(98)}…`]
])("createTitle case %#", (text, expected) => {
  expect(createTitle(text)).toBe(expected);
});

test("every message yields a title that the server accepts", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 300, size: "max" });
  fc.assert(
    fc.property(text, (body) => {
      const length = countCodePoints(createTitle(body));
      return length >= 1 && length <= MAX_TITLE_LENGTH;
    }),
    { seed: 1 }
  );
});
