import type { LocationFix } from '../../src/core/location';
import type { LocationService } from '../../src/services/device/types';
import { readGpsState, writeGpsState } from './gpsState';

const FIX_INTERVAL_MS = 1_000;

window.updateGpsState = (changes) => {
  writeGpsState(changes);
  if (changes.access !== undefined) {
    // On a phone, access changes in the system settings, and the app then returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }
};

export const simulatedLocationService: LocationService = {
  getAccess: async () => readGpsState().access,

  requestAccess: async () => {
    if (readGpsState().access === 'undetermined') {
      writeGpsState({ access: 'granted' });
    }
    return readGpsState().access;
  },

  openSettings: async () => window.updateGpsState({ access: 'granted' }),

  getCurrentFix: async () => {
    const fix = measureFix();
    if (fix === null) {
      throw new Error('the simulated GPS has no fix');
    }
    return fix;
  },

  watchFixes: async (onFix, onError) => {
    const timer = setInterval(() => {
      const fix = measureFix();
      if (fix !== null) {
        onFix(fix);
      } else if (readGpsState().signal === 'failed') {
        clearInterval(timer);
        onError();
      }
    }, FIX_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  },
};

function measureFix(): LocationFix | null {
  const { lat, lng, accuracyM, signal, access } = readGpsState();
  const hasFix = signal === 'available' && access === 'granted';
  return hasFix ? { lat, lng, accuracyM, timestampMs: Date.now() } : null;
}
