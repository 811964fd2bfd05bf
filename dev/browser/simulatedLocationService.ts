import type { LocationFix } from '../../src/core/location';
import type { LocationService, LocationTask } from '../../src/services/device/types';
import { readGpsState, writeGpsState } from './gpsState';

const FIX_INTERVAL_MS = 1_000;
const HEADING_INTERVAL_MS = 250;

export const simulatedLocationService: LocationService = {
  getAccess: async () => readGpsState().access,

  requestAccess: async () => {
    if (readGpsState().access === 'undetermined') {
      writeGpsState({ access: 'granted' });
    }
    return readGpsState().access;
  },

  openSettings: async () => writeGpsState({ access: 'granted' }),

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
      if (fix !== null && readGpsState().screen === 'on') {
        onFix(fix);
      } else if (readGpsState().signal === 'failed') {
        clearInterval(timer);
        onError();
      }
    }, FIX_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  },

  watchHeading: async (onHeading) => {
    const timer = setInterval(() => onHeading(readGpsState().headingDegrees), HEADING_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  },
};

export function createSimulatedLocationTask(): LocationTask {
  let runTask: (fixes: LocationFix[]) => Promise<void>;
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    defineTask: (taskFunction) => {
      runTask = taskFunction;
    },
    startTask: async () => {
      clearInterval(timer);
      timer = setInterval(() => {
        const fix = measureFix();
        if (fix !== null) {
          void runTask([fix]);
        }
      }, FIX_INTERVAL_MS);
    },
    stopTask: async () => clearInterval(timer),
  };
}

function measureFix(): LocationFix | null {
  const { lat, lng, accuracyM, signal, access } = readGpsState();
  const hasFix = signal === 'available' && access === 'granted';
  return hasFix ? { lat, lng, accuracyM, timestampMs: Date.now() } : null;
}
