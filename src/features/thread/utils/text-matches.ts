/** A half-open range of UTF-16 offsets. */
export type TextRange = { start: number; end: number };

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const MARK_PATTERN = /\p{M}/gu;
// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: the server matches these anywhere in a word.
const UNSPACED_SCRIPT_PATTERN =
  /[\u0e00-\u0eff\u1000-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/u;

const foldText = (text: string): string =>
  text.normalize("NFKD").replace(MARK_PATTERN, "").toUpperCase().toLowerCase().replace(/ς/g, "σ");

/** Folds `text`, and records for each folded code unit the source range that produced it. */
const foldWithSourceRanges = (text: string): { folded: string; sourceRanges: TextRange[] } => {
  const sourceRanges: TextRange[] = [];
  let folded = "";
  for (const { 0: character, index: start } of text.matchAll(/\P{M}\p{M}*/gu)) {
    const foldedCharacter = foldText(character);
    const range = { start, end: start + character.length };
    folded += foldedCharacter;
    sourceRanges.push(...Array<TextRange>(foldedCharacter.length).fill(range));
  }
  return { folded, sourceRanges };
};

const isMatchStart = (folded: string, index: number, term: string): boolean => {
  const previousCharacter = folded.charAt(index - 1);
  return (
    !WORD_CHARACTER_PATTERN.test(previousCharacter) ||
    UNSPACED_SCRIPT_PATTERN.test(previousCharacter + term)
  );
};

const mergeRanges = (ranges: TextRange[]): TextRange[] => {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
};

/** Returns the ascending ranges of `text` where a word starts with a term of `query`. */
export const findMatches = (text: string, query: string): TextRange[] => {
  const terms = foldText(query).match(WORD_PATTERN);
  if (!terms) return [];

  const { folded, sourceRanges } = foldWithSourceRanges(text);
  const matches: TextRange[] = [];
  for (const term of terms) {
    for (let index = folded.indexOf(term); index >= 0; index = folded.indexOf(term, index + 1)) {
      const first = sourceRanges[index];
      const last = sourceRanges[index + term.length - 1];
      if (first && last && isMatchStart(folded, index, term)) {
        matches.push({ start: first.start, end: last.end });
      }
    }
  }
  return mergeRanges(matches);
};
