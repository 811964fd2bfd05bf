/** Parses latitude and longitude in decimal degrees, or in degrees, minutes and seconds. */

import type { Position } from './position';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE_PATTERN = new RegExp(
  `^([+-]?)(${NUMBER})(?:[° ]+(${NUMBER})(?:[' ]+(${NUMBER}))?)?[°'" ]*$`
);
/** Longitude is matched only after a digit, so a labelled pair in reverse order stays invalid. */
const LABEL_PATTERN = /^\s*(?:GEO|LAT(?:ITUDE)?):?|(?<=\d.*)(?:LONGITUDE|LONG?|LNG):?/g;
const HEMISPHERE_PATTERN = /[NSEW]/;
/** A comma between digits, unless another comma or a point adjoins those digits. */
const DECIMAL_COMMA_PATTERN = /(?<![\d.,])(\d+),(\d+)(?![\d.]|,\d)/g;

/** Each captures the two angles: hemisphere first, hemisphere last, comma-separated, space-separated. */
const PAIR_PATTERNS = [
  /^([NSEW][^NSEW,;]+)[,; ]*([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])[,; ]*([^NSEW]+[NSEW])$/,
  /^([^NSEW,;]+)[,;]([^NSEW]+)$/,
  /^([^NSEW ]+) ([^NSEW ]+)$/,
];

interface Angle {
  degrees: number;
  /** Undefined without a hemisphere letter. */
  axis?: keyof Position;
}

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/\p{Cf}/gu, '')
    .replace(LABEL_PATTERN, ' ')
    .replace('/', ';')
    .replace(/\.\s*$/, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/[\s()]+/g, ' ')
    .replace(DECIMAL_COMMA_PATTERN, '$1.$2')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const hemisphere = HEMISPHERE_PATTERN.exec(text)?.[0];
  const match = ANGLE_PATTERN.exec(text.replace(HEMISPHERE_PATTERN, '').trim());
  if (match === null) return null;

  const [, sign, degrees = '', minutes = '', seconds = ''] = match;
  const hasInnerFraction =
    (minutes !== '' && degrees.includes('.')) || (seconds !== '' && minutes.includes('.'));
  if (hasInnerFraction || Number(minutes) >= 60 || Number(seconds) >= 60) return null;

  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (hemisphere === undefined) return { degrees: sign === '-' ? -magnitude : magnitude };
  if (sign !== '') return null;
  return {
    degrees: 'SW'.includes(hemisphere) ? -magnitude : magnitude,
    axis: 'NS'.includes(hemisphere) ? 'lat' : 'lng',
  };
}

/** Parses one angle, such as "49,6°" or "49°36'N". */
export function parseSingleAngle(text: string): Angle | null {
  return parseAngle(normalizeText(text));
}

/** Latitude comes first, unless hemisphere letters say otherwise. */
export function parseDegrees(text: string): Position | null {
  const normalizedText = normalizeText(text);
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const [first, second] = match?.slice(1).map(parseAngle) ?? [];
  if (!first || !second) return null;

  const [latitude, longitude] = first.axis === 'lng' ? [second, first] : [first, second];
  if (latitude.axis === 'lng' || longitude.axis === 'lat') return null;
  if (Math.abs(latitude.degrees) > 90 || Math.abs(longitude.degrees) > 180) return null;
  return { lat: latitude.degrees, lng: longitude.degrees };
}
