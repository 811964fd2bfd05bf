/** Text normalization and counting. The server counts and compares the result in the same way. */

/** Control codes, lone surrogates, and the bidirectional overrides that pasted text can contain. */
const CONTROL_CHARACTERS = /(?!\s)[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** Removes control characters, trims, collapses whitespace to one space and normalizes to NFC. */
export function normalizeName(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').trim().replace(/\s+/g, ' ').normalize('NFC');
}

/** The zero-width space and the directional marks that chat applications add to copied text. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/**
 * Trims and normalizes to NFC. Also reverts the Smart Punctuation of iOS, so that the same
 * keystrokes give the same password on every phone. Inner whitespace is significant.
 */
export function normalizePassword(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/—/g, '--')
    .trim()
    .normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the length that the name and callsign limits apply to. */
export function getNameLength(text: string): number {
  return countCodePoints(normalizeName(text));
}

/** Approximates Unicode case folding: uppercasing first also equates "ß" with "ss". */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase();
}

/** Compares case-insensitively. All names must be normalized. */
export function includesName(names: readonly string[], name: string): boolean {
  return names.map(foldCase).includes(foldCase(name));
}
