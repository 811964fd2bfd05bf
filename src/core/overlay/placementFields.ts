/** How each value of an overlay's placement is typed, displayed and nudged. */

import { z } from 'zod';

import { normalizeDegrees } from '../geo';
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

function createNumberSchema(
  parse: (text: string) => number | null,
  min: number,
  max: number,
  message: string
): z.ZodType<number, string> {
  return z.string().transform(parse).pipe(z.number(message).min(min, message).max(max, message));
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
  ).transform((degrees) => roundToHundredths(normalizeDegrees(degrees)) % 360),
};

/** Returns either the value or a message for the user. */
export function parsePlacementField(
  field: PlacementField,
  text: string
): { value?: number; error?: string } {
  const { data, error } = SCHEMA_BY_FIELD[field].safeParse(text);
  return { value: data, error: error?.issues[0]?.message };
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

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Rounds to about 10 cm for display. */
export function formatPlacement(placement: OverlayPlacement): PlacementTexts {
  return {
    centerLat: placement.centerLat.toFixed(6),
    centerLng: placement.centerLng.toFixed(6),
    widthMeters: String(Math.round(placement.widthMeters * 10) / 10),
    rotationDeg: String(roundToHundredths(placement.rotationDeg) % 360),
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
      return Math.min(
        Math.max(placement.widthMeters + stepCount, MIN_WIDTH_METERS),
        MAX_WIDTH_METERS
      );
    case 'rotationDeg':
      return normalizeDegrees(placement.rotationDeg + stepCount * ROTATION_STEP_DEG);
  }
}
