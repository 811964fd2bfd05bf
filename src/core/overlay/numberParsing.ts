/** Parses numbers as people type and paste them. Each function returns null for other text. */

import { parseSingleAngle, type Position } from '../geo';

const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** The start of ".5" or "-,5". */
const MISSING_ZERO = /^-?(?=[.,]\d)/;

function parseDecimal(text: string): number | null {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** A hemisphere letter must belong to `axis`. A trailing decimal separator is still being typed. */
export function parseAxisDegrees(text: string, axis?: keyof Position): number | null {
  const asciiText = text.replace(/[\uFF01-\uFF5E]/g, (fullWidth) => fullWidth.normalize('NFKC'));
  const angle = parseSingleAngle(asciiText.replace(/[.,]$/, '').replace(MISSING_ZERO, '$&0'));
  return angle && (angle.axis === undefined || angle.axis === axis) ? angle.degrees : null;
}

/** Accepts "m", "meters" or "km". In meters, a separator before exactly three digits groups thousands. */
export function parseMeters(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/MET(ER|RE)S?$/, 'M');
  const digits = normalizedText.replace(/K?M$/, '').trim();
  if (normalizedText.endsWith('KM')) {
    const kilometers = parseDecimal(digits);
    return kilometers === null ? null : kilometers * 1000;
  }
  return parseDecimal(digits.replace(/^([1-9]\d{0,2})[ ,.'’](?=\d{3}(?!\d))/, '$1'));
}
