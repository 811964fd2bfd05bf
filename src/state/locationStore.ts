/** What this phone knows about its own position. */

import { create } from 'zustand';

import type { GpsStatus, LocationFix } from '../core/location';

interface LocationState {
  /** The newest fix. It is current only while `gpsStatus` is `tracking`. */
  fix: LocationFix | null;
  gpsStatus: GpsStatus;
  recordFix: (fix: LocationFix) => void;
  setGpsStatus: (gpsStatus: GpsStatus) => void;
  clearFix: () => void;
}

export const useLocationStore = create<LocationState>()((set) => ({
  fix: null,
  gpsStatus: 'searching',
  recordFix: (fix) => set({ fix, gpsStatus: 'tracking' }),
  setGpsStatus: (gpsStatus) => set({ gpsStatus }),
  clearFix: () => set({ fix: null, gpsStatus: 'searching' }),
}));

function selectCurrentFix({ fix, gpsStatus }: LocationState): LocationFix | null {
  return gpsStatus === 'tracking' ? fix : null;
}

/**
 * Calls `onChange`, at once and after each update, with the fix that may be published, or with
 * null while there is none. Returns the unsubscriber.
 */
export function watchCurrentFix(onChange: (fix: LocationFix | null) => void): () => void {
  onChange(selectCurrentFix(useLocationStore.getState()));
  return useLocationStore.subscribe((state) => onChange(selectCurrentFix(state)));
}
