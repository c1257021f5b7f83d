import { find } from "linkifyjs";
import type { TextRange } from "./text-matches";

export type TextSegment = {
  text: string;
  /** Offset in the source text; unique among the segments of that text. */
  start: number;
  href?: string;
  isMatch: boolean;
};

export type LinkRange = TextRange & { href: string };

// Any other scheme would let a sender start an action in another app.
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;
// A bidirectional control makes the displayed address differ from the one that opens.
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/;
// Most messages cannot hold a link, and skip the cost of building and running the tokenizer.
const LINK_CANDIDATE_PATTERN = /[^\s.][.:][^\s.]/;

export const findLinks = (text: string): LinkRange[] =>
  !LINK_CANDIDATE_PATTERN.test(text) || BIDI_CONTROL_PATTERN.test(text)
    ? []
    : find(text, { defaultProtocol: "https" })
        .filter(({ href }) => ALLOWED_SCHEME_PATTERN.test(href))
        .map(({ start, end, href }) => ({ start, end, href }));

const findRangeAt = <Range extends TextRange>(ranges: Range[], offset: number) =>
  ranges.find(({ start, end }) => start <= offset && offset < end);

/** Splits `text` at every boundary of `links` and `matches`, which may overlap each other. */
export const splitText = (
  text: string,
  { links = [], matches = [] }: { links?: LinkRange[]; matches?: TextRange[] }
): TextSegment[] => {
  const boundaries = [...links, ...matches].flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set([0, ...boundaries])]
    .filter((offset) => offset < text.length)
    .sort((first, second) => first - second);

  return starts.map((start, index) => ({
    text: text.slice(start, starts[index + 1]),
    start,
    href: findRangeAt(links, start)?.href,
    isMatch: findRangeAt(matches, start) !== undefined
  }));
};
