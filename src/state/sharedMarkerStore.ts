/** The shared markers that this player may see. A response and an event may report the same one. */

import { create } from 'zustand';

import type { SharedMarker } from '../services/api/schema.generated';

interface SharedMarkerState {
  /** Includes expired markers, since no event announces an expiry. */
  sharedMarkers: readonly SharedMarker[];
  /** Keeps a late response from restoring a marker that a teammate has already deleted. */
  deletedMarkerIds: readonly string[];
  replaceSharedMarkers: (sharedMarkers: readonly SharedMarker[]) => void;
  addSharedMarker: (marker: SharedMarker) => void;
  removeSharedMarker: (markerId: string) => void;
}

export const useSharedMarkerStore = create<SharedMarkerState>()((set, get) => ({
  sharedMarkers: [],
  deletedMarkerIds: [],
  replaceSharedMarkers: (sharedMarkers) => set({ sharedMarkers, deletedMarkerIds: [] }),
  addSharedMarker: (marker) => {
    const { sharedMarkers, deletedMarkerIds } = get();
    if (
      !deletedMarkerIds.includes(marker.id) &&
      !sharedMarkers.some(({ id }) => id === marker.id)
    ) {
      set({ sharedMarkers: [...sharedMarkers, marker] });
    }
  },
  removeSharedMarker: (markerId) =>
    set(({ sharedMarkers, deletedMarkerIds }) => ({
      sharedMarkers: sharedMarkers.filter(({ id }) => id !== markerId),
      deletedMarkerIds: [...deletedMarkerIds, markerId],
    })),
}));
