/** Converts between the app's `Position` and the `LatLng` of react-native-maps. */

import type { LatLng } from 'react-native-maps';

import type { Position } from '../../core/geo';

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}
