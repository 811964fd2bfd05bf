/** Angle conversions shared by the geodesic formulas. */

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `degrees` in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the equivalent of `lng` in [-180, 180). */
export function normalizeLongitude(lng: number): number {
  return normalizeDegrees(lng + 180) - 180;
}
