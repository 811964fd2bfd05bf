/** `LocationService` on expo-location. */

import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, LocationFix } from '../../core/location';
import type { LocationService } from './types';

const UNKNOWN_HEADING = -1;

export const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android combines the two intervals with AND, so the "5 s or 5 m" rule is applied in JavaScript.
  timeInterval: 1_000,
  distanceInterval: 0,
  // Android would otherwise show its accuracy dialog again at every request.
  mayShowUserSettingsDialog: false,
};

export function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestampMs: timestamp,
  };
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse
): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export const locationService: LocationService = {
  async getAccess() {
    return resolveAccess(await Location.getForegroundPermissionsAsync());
  },

  async requestAccess() {
    return resolveAccess(await Location.requestForegroundPermissionsAsync());
  },

  async openSettings() {
    // Only Android lets an app open the system-wide location switch.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  async getCurrentFix() {
    return convertToFix(await Location.getCurrentPositionAsync(LOCATION_OPTIONS));
  },

  watchFixes(onFix, onError) {
    return Location.watchPositionAsync(
      LOCATION_OPTIONS,
      (location) => onFix(convertToFix(location)),
      onError
    );
  },

  watchHeading(onHeading) {
    return Location.watchHeadingAsync(
      // Android reports a small negative angle where the magnetic declination is westerly.
      ({ trueHeading }) =>
        onHeading(trueHeading === UNKNOWN_HEADING ? null : (trueHeading + 360) % 360),
      () => onHeading(null)
    );
  },
};
