import type { LocationAccess } from '../../src/core/location';
import { GPS_STORAGE_KEY, readStoredObject } from './storedObject';

export interface GpsState {
  lat: number;
  lng: number;
  accuracyM: number;
  /** `lost` is silent, as under trees. `failed` also ends the watcher with an error. */
  signal: 'available' | 'lost' | 'failed';
  access: LocationAccess;
}

declare global {
  interface Window {
    /** Installed by the simulated location service in the window that runs the app. */
    updateGpsState(changes: Partial<GpsState>): void;
  }
}

export const DEFAULT_GPS_STATE: GpsState = {
  lat: 49.6002,
  lng: 14.1987,
  accuracyM: 4,
  signal: 'available',
  access: 'granted',
};

export function readGpsState(): GpsState {
  return readStoredObject(GPS_STORAGE_KEY, DEFAULT_GPS_STATE);
}

export function writeGpsState(changes: Partial<GpsState>): void {
  localStorage.setItem(GPS_STORAGE_KEY, JSON.stringify({ ...readGpsState(), ...changes }));
}
