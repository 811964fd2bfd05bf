import type { SharedMarker } from '../services/api/schema.generated';
import { useSharedMarkerStore } from '../state/sharedMarkerStore';

/** Returns the markers that have not expired at `nowMs`; no event announces an expiry. */
export function useSharedMarkers(nowMs: number): SharedMarker[] {
  const sharedMarkers = useSharedMarkerStore((state) => state.sharedMarkers);
  return sharedMarkers.filter(
    ({ expiresAt }) => expiresAt === null || Date.parse(expiresAt) > nowMs
  );
}
