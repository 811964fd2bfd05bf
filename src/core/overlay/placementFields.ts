/** How each value of an overlay's placement is typed, displayed and nudged. */

import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { z } from 'zod';

import { normalizeDegrees, parseCoordinates } from '../geo';
import {
  getOverlayCenter,
  isOverlayWithinMap,
  MAX_MAP_LATITUDE,
  MAX_WIDTH_METERS,
  MIN_WIDTH_METERS,
  offsetPosition,
  type OverlayGeometry,
  type OverlayPlacement,
} from './geometry';
import { parseAxisDegrees, parseMeters } from './numberParsing';

export type PlacementField = keyof OverlayPlacement;
export type PlacementTexts = Record<PlacementField, string>;

/** Invisible characters in pasted text, such as directional marks. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

function createNumberSchema(
  parse: (text: string) => number | null,
  min: number,
  max: number,
  message: string
): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) => text.replace(FORMAT_CHARACTERS, ''))
    .transform(parse)
    .pipe(z.number(message).min(min, message).max(max, message));
}

const SCHEMA_BY_FIELD = {
  centerLat: createNumberSchema(
    (text) => parseAxisDegrees(text, 'lat'),
    -MAX_MAP_LATITUDE,
    MAX_MAP_LATITUDE,
    'Enter a latitude from -85 to 85.'
  ),
  centerLng: createNumberSchema(
    (text) => parseAxisDegrees(text, 'lng'),
    -180,
    180,
    'Enter a longitude from -180 to 180.'
  ),
  widthMeters: createNumberSchema(
    parseMeters,
    MIN_WIDTH_METERS,
    MAX_WIDTH_METERS,
    'Enter a width from 10 to 20,000 m.'
  ),
  rotationDeg: createNumberSchema(
    (text) => parseAxisDegrees(text),
    -360,
    360,
    'Enter an angle from -360 to 360.'
  ).transform((degrees) => round(normalizeDegrees(degrees), 2) % 360),
};

/**
 * Parses a whole position, as map applications copy it. An integer angle is refused, because "49, 6"
 * may be a mistyped 49.6.
 */
function parseCenter(text: string): Partial<OverlayPlacement> | null {
  const position = parseCoordinates(text);
  if (!position || Number.isInteger(position.lat) || Number.isInteger(position.lng)) return null;
  return { centerLat: position.lat, centerLng: position.lng };
}

/** Returns either the values that `text` sets or a message for the user. */
export function parsePlacementField(
  field: PlacementField,
  text: string
): { changes?: Partial<OverlayPlacement>; error?: string } {
  const { data, error } = SCHEMA_BY_FIELD[field].safeParse(text);
  if (!error) return { changes: { [field]: data } };
  const center = field === 'centerLat' || field === 'centerLng' ? parseCenter(text) : null;
  return center ? { changes: center } : { error: error.issues[0]?.message };
}

export type PlacementErrors = Partial<Record<PlacementField, string>>;

/** Returns a message for each field that prevents saving. */
export function validatePlacement(
  geometry: OverlayGeometry,
  typedTexts: Partial<PlacementTexts>
): PlacementErrors {
  const errors: PlacementErrors = isOverlayWithinMap(geometry)
    ? {}
    : { centerLng: "The image can't cross longitude 180° or latitude 85°." };
  for (const [field, text] of Object.entries(typedTexts) as [PlacementField, string][]) {
    const { error } = parsePlacementField(field, text);
    if (error !== undefined) errors[field] = error;
  }
  return errors;
}

/** Rounds to about 10 cm for display. */
export function formatPlacement(placement: OverlayPlacement): PlacementTexts {
  return {
    centerLat: placement.centerLat.toFixed(6),
    centerLng: placement.centerLng.toFixed(6),
    widthMeters: String(round(placement.widthMeters, 1)),
    rotationDeg: String(round(placement.rotationDeg, 2) % 360),
  };
}

const ROTATION_STEP_DEG = 0.5;

/** A step is 1 m north, east or wider, or `ROTATION_STEP_DEG` clockwise. */
export function calculateNudgedValue(
  placement: OverlayPlacement,
  field: PlacementField,
  stepCount: number
): number {
  const center = getOverlayCenter(placement);
  switch (field) {
    case 'centerLat':
      return offsetPosition(center, { eastMeters: 0, northMeters: stepCount }).lat;
    case 'centerLng':
      return offsetPosition(center, { eastMeters: stepCount, northMeters: 0 }).lng;
    case 'widthMeters':
      return clamp(placement.widthMeters + stepCount, MIN_WIDTH_METERS, MAX_WIDTH_METERS);
    case 'rotationDeg':
      return normalizeDegrees(placement.rotationDeg + stepCount * ROTATION_STEP_DEG);
  }
}
