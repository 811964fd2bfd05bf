import type { LocationFix } from '../core/location';
import { useLocationStore } from '../state/locationStore';

/** Returns the newest fix, also after GPS is lost, or null before the first one. */
export function useOwnFix(): LocationFix | null {
  return useLocationStore((state) => state.fix);
}
