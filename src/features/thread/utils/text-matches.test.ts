import { findMatches, hasAllTerms } from "./text-matches";

const getMatchedText = (text: string, query: string) =>
  findMatches(text, query).map(({ start, end }) => text.slice(start, end));

describe("findMatches", () => {
  it.each([
    ["ignores case", "Launch review", "LAUNCH", ["Launch"]],
    ["ignores accents", "Dinner with Éric", "eric", ["Éric"]],
    ["includes a trailing combining mark", "cafe\u0301 at 9", "café", ["cafe\u0301"]],
    ["matches a word prefix", "the trailhead", "trail", ["trail"]],
    ["does not match inside a word", "the trailhead", "head", []],
    ["matches each term", "send the lease today", "today lease", ["lease", "today"]],
    ["merges overlapping terms", "planning", "plan planning", ["planning"]],
    ["matches inside text without spaces", "明日東京で会いましょう", "東京", ["東京"]],
    ["keeps offsets after an astral character", "😀😀 party", "party", ["party"]],
    ["maps an expanded character to its source", "Straße 5", "strasse", ["Straße"]],
    ["folds a letter that has no decomposition", "See you in Łódź", "lodz", ["Łódź"]],
    ["distinguishes voiced kana", "かがみ", "が", ["が"]],
    ["matches an emoji", "Done🎉", "🎉", ["🎉"]],
    ["treats a symbol as text", "100% of a_b", "% _", ["%", "_"]]
  ])("%s", (_name, text, query, expected) => {
    expect(getMatchedText(text, query)).toEqual(expected);
  });
});

describe("hasAllTerms", () => {
  it.each([
    ["team lau", true],
    ["launch party", false],
    [" ", true]
  ])("returns for the query %j: %s", (query, expected) => {
    expect(hasAllTerms("Launch team", query)).toBe(expected);
  });
});
