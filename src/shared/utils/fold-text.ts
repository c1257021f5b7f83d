const PRINTABLE_ASCII = /^[ -~]*$/;
// Accents and invisible characters, except the voicing marks that distinguish kana.
const IGNORED_CHARACTERS = /(?![\u3099\u309a])[\p{Mn}\p{Cf}]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
  "’": "'"
};

/** Removes case and accents for comparison, by the rules of server/kithline/search/tokens.py. */
export const foldText = (text: string): string =>
  PRINTABLE_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, "")
        .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
