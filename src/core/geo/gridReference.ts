/** Reads an MGRS reference as it is passed over the radio, often without its zone and square. */

import { normalizeLongitude } from './angles';
import { calculateDistanceMeters } from './distance';
import { formatMgrs, parseMgrs } from './mgrs';
import type { Position } from './position';

/** Captures the grid zone ("33U"), the 100 km square ("VQ") and the digits. */
const REFERENCE_PATTERN = /^(?:(\d{1,2} ?[A-Z])? ?([A-Z] ?[A-Z]))?([\d ]*)$/;
/** Up to 28 km around the player, where a field may cross into another square. */
const NEARBY_OFFSETS_DEGREES = [0, -0.25, 0.25];
/** Every zone edge, including the irregular ones of Norway, lies on a multiple of this longitude. */
const ZONE_EDGE_STEP_DEGREES = 3;
const BAND_EDGE_STEP_DEGREES = 8;
/** At a zone edge the same digits can name two places; within this distance either is plausible. */
const AMBIGUITY_RADIUS_METERS = 5000;

export interface GridTarget {
  /** The center of the referenced square. */
  position: Position;
  /** The square's side: 1, 10, 100 or 1000. */
  precisionMeters: number;
  /** The part that was not typed, such as "33U VQ"; empty for a full reference. */
  assumedPrefix: string;
}

/** `error` is a message for the user. */
export type GridReferenceResult =
  { target: GridTarget; error?: undefined } | { target?: undefined; error: string };

/** Includes both sides of the nearest edge, where a square can be arbitrarily narrow. */
function listSampleDegrees(degrees: number, edgeStepDegrees: number): number[] {
  const edge = Math.round(degrees / edgeStepDegrees) * edgeStepDegrees;
  return [...NEARBY_OFFSETS_DEGREES.map((offset) => degrees + offset), edge - 1e-6, edge + 1e-6];
}

/** Returns the first `partCount` parts of the references around `position`. */
function listNearbyPrefixes({ lat, lng }: Position, partCount: number): string[] {
  const references = listSampleDegrees(lat, BAND_EDGE_STEP_DEGREES).flatMap((sampleLat) =>
    listSampleDegrees(lng, ZONE_EDGE_STEP_DEGREES).map((sampleLng) =>
      formatMgrs({ lat: sampleLat, lng: normalizeLongitude(sampleLng) })
    )
  );
  return [...new Set(references.map((reference) => reference.split(' ', partCount).join(' ')))];
}

function completeReference(
  partialReference: string,
  missingPartCount: number,
  precisionMeters: number,
  ownPosition: Position
): GridReferenceResult {
  const getDistance = ({ position }: GridTarget): number =>
    calculateDistanceMeters(ownPosition, position);
  const [nearest, ...others] = listNearbyPrefixes(ownPosition, missingPartCount)
    .flatMap((assumedPrefix) => {
      const position = parseMgrs(`${assumedPrefix} ${partialReference}`);
      return position ? [{ position, precisionMeters, assumedPrefix }] : [];
    })
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (!nearest) {
    return { error: 'That square is not near you. Start with its zone, like 33U.' };
  }
  // A square on a band edge has two prefixes but one position.
  const alternative = others.find(
    (other) =>
      other.position.lng !== nearest.position.lng && getDistance(other) < AMBIGUITY_RADIUS_METERS
  );
  return alternative
    ? {
        error: `That fits two places. Start with ${nearest.assumedPrefix} or ${alternative.assumedPrefix}.`,
      }
    : { target: nearest };
}

function validateDigitGroups(groups: string[]): string | undefined {
  const digitCount = groups.join('').length;
  if (![4, 6, 8, 10].includes(digitCount)) {
    return `Use 4, 6, 8 or 10 digits. This has ${digitCount}.`;
  }
  if (new Set(groups.map((group) => group.length)).size > 1) {
    return 'Easting and northing need the same number of digits.';
  }
  return undefined;
}

/** A missing zone or square is taken to be the one that puts the target nearest to `ownPosition`. */
export function parseGridReference(
  text: string,
  ownPosition: Position | null
): GridReferenceResult {
  // Only one separator is replaced, so that "49,60 14,20" is not taken for eight digits.
  const normalizedText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[,/-]/, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const match = REFERENCE_PATTERN.exec(normalizedText);
  if (match === null || normalizedText === '') {
    return { error: 'Type a reference like 421 944 or 33U VQ 42192 94465.' };
  }

  const [, zone = '', square = '', digitText = ''] = match;
  const digitGroups = digitText.trim().split(' ');
  const error = validateDigitGroups(digitGroups);
  if (error !== undefined) return { error };

  const digits = digitGroups.join('');
  const reference = zone + square + digits;
  const precisionMeters = 10 ** (5 - digits.length / 2);
  if (zone !== '') {
    const position = parseMgrs(reference);
    return position
      ? { target: { position, precisionMeters, assumedPrefix: '' } }
      : { error: `That point is not in ${zone} ${square}. Check the zone and letters.` };
  }
  if (ownPosition === null) {
    return { error: 'Without GPS, start with the zone and square, like 33U VQ.' };
  }
  return completeReference(reference, square === '' ? 2 : 1, precisionMeters, ownPosition);
}
