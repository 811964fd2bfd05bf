/** Marker sizes in points. A marker's size must be known before its text is laid out. */

export const LABEL_GAP = 3;
export const OWN_SYMBOL_SIZE = 42;
export const LABEL_HEIGHT = 21;
export const LABEL_PADDING = 6;

const NARROW_CHARACTER_WIDTH = 8.5;
const WIDE_CHARACTER_WIDTH = 13.5;
/** Printable ASCII except M and W in either case. */
const NARROW_CHARACTER = /[ -LN-VX-ln-vx-~]/;

/** Returns a width that fits a label of `text` in a 13-point bold font, padding included. */
export function estimateLabelWidth(text: string): number {
  let width = 2 * LABEL_PADDING;
  for (const character of text) {
    width += NARROW_CHARACTER.test(character) ? NARROW_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH;
  }
  return Math.ceil(width);
}
