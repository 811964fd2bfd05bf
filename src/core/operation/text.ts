/** Text normalization and counting, kept identical to the server's so both accept the same input. */

/** Trims, collapses whitespace runs to one space and normalizes to NFC. */
export function normalizeName(text: string): string {
  return text.trim().replace(/\s+/g, ' ').normalize('NFC');
}

/** Trims and normalizes to NFC. Inner whitespace is significant in a password. */
export function normalizePassword(text: string): string {
  return text.trim().normalize('NFC');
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
