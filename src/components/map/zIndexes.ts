/** Drawing order. Android reads a marker's `zIndex` only at creation, so each kind has a constant. */

export const Z_INDEXES = {
  accuracyCircle: 1,
  targetLineOutline: 2,
  targetLine: 3,
  targetMarker: 10,
  playerMarker: 20,
  clusterMarker: 21,
  sharedMarker: 22,
  ownUnitMarker: 23,
  ownMarker: 30,
  sosMarker: 40,
} as const;
