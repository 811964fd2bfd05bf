import type { LocationAccess } from '../../src/core/location';
import { GPS_STORAGE_KEY, readStoredObject, updateStoredObject } from './storedObject';

export interface GpsState {
  lat: number;
  lng: number;
  accuracyM: number;
  headingDegrees: number | null;
  /** `lost` is silent, as under trees. `failed` also ends the watcher with an error. */
  signal: 'available' | 'lost' | 'failed';
  access: LocationAccess;
  /** With the screen off the app is in the background, where only the location task gets fixes. */
  screen: 'on' | 'off';
}

export const DEFAULT_GPS_STATE: GpsState = {
  lat: 49.6002,
  lng: 14.1987,
  accuracyM: 4,
  headingDegrees: 40,
  signal: 'available',
  access: 'granted',
  screen: 'on',
};

export function readGpsState(): GpsState {
  return readStoredObject(GPS_STORAGE_KEY, DEFAULT_GPS_STATE);
}

export function writeGpsState(changes: Partial<GpsState>): void {
  updateStoredObject(GPS_STORAGE_KEY, changes);
  // On a phone, access changes in the system settings, and the app then returns to the foreground.
  if ('screen' in changes || 'access' in changes) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
}
