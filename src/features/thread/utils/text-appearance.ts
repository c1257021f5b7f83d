import { graphemeSegments } from "unicode-segmenter/grapheme";

const LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana, N'Ko, their presentation forms, and Adlam.
const RTL_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{1e900}-\u{1e95f}]/u;

/** Returns the direction of the first letter, as rule P2 of the bidirectional algorithm does. */
export const getTextDirection = (text: string): "ltr" | "rtl" =>
  RTL_LETTER_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? "") ? "rtl" : "ltr";

const MAX_LARGE_EMOJI_COUNT = 3;
// The longest emoji sequence has 15 UTF-16 code units.
const MAX_LARGE_EMOJI_TEXT_LENGTH = MAX_LARGE_EMOJI_COUNT * 15;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\ufe0f/u;

/** True for a text of one to three emoji and nothing else, which is drawn enlarged. */
export const isEmojiOnly = (text: string): boolean => {
  if (text.length > MAX_LARGE_EMOJI_TEXT_LENGTH || !EMOJI_PATTERN.test(text)) return false;
  const graphemes = [...graphemeSegments(text)];
  return (
    graphemes.length <= MAX_LARGE_EMOJI_COUNT &&
    graphemes.every(({ segment }) => EMOJI_PATTERN.test(segment))
  );
};
