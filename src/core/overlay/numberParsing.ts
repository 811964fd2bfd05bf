/** Parses numbers as people type and paste them. Each function returns null for other text. */

const DECIMAL_NUMBER = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)$/;

/** NFKC maps full-width digits and non-breaking spaces to their ASCII forms. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .trim()
    .toUpperCase();
}

function parseDecimal(text: string): number | null {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Accepts a degree sign, and one of the letters in `signByHemisphere` in place of a sign. */
export function parseDegrees(
  text: string,
  signByHemisphere: Record<string, number> = {}
): number | null {
  const normalizedText = normalizeNumberText(text.replace(/[°º˚]/, ' '));
  const [, prefix = '', digits = '', suffix = ''] =
    /^([A-Z]?) *([\d.,]+) *([A-Z]?)$/.exec(normalizedText) ?? [];
  const sign = signByHemisphere[prefix + suffix];
  if (sign === undefined) {
    return parseDecimal(normalizedText);
  }
  const magnitude = parseDecimal(digits);
  return magnitude === null ? null : sign * magnitude;
}

/** Accepts "m" or "km". In meters, a separator before exactly three digits groups thousands. */
export function parseMeters(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  const digits = normalizedText.replace(/K?M$/, '').trim();
  if (normalizedText.endsWith('KM')) {
    const kilometers = parseDecimal(digits);
    return kilometers === null ? null : kilometers * 1000;
  }
  return parseDecimal(digits.replace(/^([1-9]\d{0,2})[ ,.'’](?=\d{3}(?!\d))/, '$1'));
}
