import fc from "fast-check";
import { findMatches } from "./text-matches";
import { findLinks, splitText } from "./text-segments";

describe("findLinks", () => {
  it.each([
    ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
    ["example.com/menu", ["https://example.com/menu"]],
    ["write to ana@example.com", ["mailto:ana@example.com"]],
    ["file:///etc/passwd", []],
    ["https://example.com/\u202egpj.exe", []],
    ["<b>100%</b>", []]
  ])("finds in %j the links %j", (text, expected) => {
    expect(findLinks(text).map(({ href }) => href)).toEqual(expected);
  });
});

describe("splitText", () => {
  it("keeps the address on each part of a link that a match divides", () => {
    const text = "at example.com";

    const segments = splitText(text, {
      links: findLinks(text),
      matches: findMatches(text, "exam")
    });

    expect(segments).toEqual([
      { text: "at ", start: 0, href: undefined, isMatch: false },
      { text: "exam", start: 3, href: "https://example.com", isMatch: true },
      { text: "ple.com", start: 7, href: "https://example.com", isMatch: false }
    ]);
  });

  it("returns segments that concatenate to the text", () => {
    const words = fc.array(fc.oneof(fc.string({ unit: "grapheme" }), fc.webUrl()), {
      minLength: 1
    });

    fc.assert(
      fc.property(words, (parts) => {
        const text = parts.join(" ");
        const matches = findMatches(text, parts[0] ?? "");
        const segments = splitText(text, { links: findLinks(text), matches });
        expect(segments.map((segment) => segment.text).join("")).toBe(text);
      }),
      { seed: 1, numRuns: 50 }
    );
  });
});
