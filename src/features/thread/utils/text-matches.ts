import { foldText } from "shared/utils/fold-text";

/** A half-open range of UTF-16 offsets. */
export type TextRange = { start: number; end: number };

// These rules follow server/kithline/search/tokens.py, so a found message shows its match.
const TERM_PATTERN = /[\p{L}\p{N}\p{M}]+|[^\s.,:;!?()"\-¡¿،؟।\u2010-\u201f、。]/gu;
const WORD_PATTERN = /^[\p{L}\p{N}\p{M}]+$/u;
// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han do not separate words with spaces.
const UNSPACED_PATTERN =
  /[\u0e00-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/u;

const getTerms = (query: string): string[] => foldText(query).match(TERM_PATTERN) ?? [];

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
  const boundary = folded.charAt(index - 1) + term;
  return index === 0 || !WORD_PATTERN.test(boundary) || UNSPACED_PATTERN.test(boundary);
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
  const terms = getTerms(query);
  if (terms.length === 0) return [];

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

/** Whether every term of `query` matches in `text`. A blank query matches any text. */
export const hasAllTerms = (text: string, query: string): boolean =>
  getTerms(query).every((term) => findMatches(text, term).length > 0);
