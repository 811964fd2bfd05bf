/** The one normalization that both stored names and typed queries go through. */

/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/**
 * Returns the words of `text` in lowercase without accents or punctuation, with a space before and
 * after each, so that a substring test can match at a word boundary: "St. John's" becomes
 * " saint johns ". Regenerate the gazetteer after changing this function.
 */
export function buildSearchKey(text: string): string {
  const words = text
    .replace(/['‘’ʻʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/\b(st|sankt)[ .-]+(?=[a-z])/g, 'saint ')
    .replace(/\./g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
  return ` ${words.trim()} `;
}
