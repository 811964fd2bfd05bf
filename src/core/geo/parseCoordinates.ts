import { parseDegrees } from './degrees';
import { parseMgrs } from './mgrs';
import type { Position } from './position';

const MAX_TEXT_LENGTH = 100;

/** Reads an MGRS reference or a latitude and longitude. Invalid or ambiguous `text` gives null. */
export function parseCoordinates(text: string): Position | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  return parseMgrs(text) ?? parseDegrees(text);
}
