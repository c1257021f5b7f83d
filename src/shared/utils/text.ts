import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts as the server does. `String.length` counts UTF-16 units, so an emoji would be two. */
export const countCodePoints = (text: string): number => [...text].length;

/** Keeps right-to-left `text` from reordering the words around it. */
export const isolateBidirectionalText = (text: string): string => `\u2068${text}\u2069`;

/** "1 member", "1,200 members". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}/u;
const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const CASED_LETTER = /\p{Lu}|\p{Ll}/u;

const getSignificantGraphemes = (word: string): string[] =>
  [...splitGraphemes(word)].filter(
    (grapheme) => LETTER_OR_DIGIT.test(grapheme) || EMOJI.test(grapheme)
  );

/**
 * Returns the initials of the first and last word, or the first two letters of a single word in
 * a script that has capitals. A leading emoji stands alone, unbroken, and a name without letters,
 * such as a phone number, has none.
 */
export const getInitials = (name: string): string => {
  const [[first = "", second = ""] = [], ...otherWords] = name
    .split(/\s+/)
    .map(getSignificantGraphemes)
    .filter((graphemes) => graphemes.length > 0);
  if (EMOJI.test(first)) return first;
  if (!LETTER.test(name)) return "";
  const lastInitial = otherWords
    .map(([initial = ""]) => initial)
    .filter((initial) => LETTER.test(initial))
    .at(-1);
  return (first + (lastInitial ?? (CASED_LETTER.test(second) ? second : ""))).toUpperCase();
};
