/** Converts between the types of Leaflet and those of react-native-maps. */
import type { LatLngBounds, LatLngLiteral, LeafletMouseEvent } from 'leaflet';
import type { LatLng, Region } from 'react-native-maps';

export function convertToLeafletPosition({ latitude, longitude }: LatLng): LatLngLiteral {
  return { lat: latitude, lng: longitude };
}

export function convertToCoordinate({ lat, lng }: LatLngLiteral): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion(bounds: LatLngBounds): Region {
  return {
    ...convertToCoordinate(bounds.getCenter()),
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Builds a press event that has only `nativeEvent`, the one part that the app reads. */
export function convertToPressEvent<PressEvent>(event: LeafletMouseEvent): PressEvent {
  const target = event.originalEvent.target as Element;
  const nativeEvent = {
    coordinate: convertToCoordinate(event.latlng.wrap()),
    position: event.containerPoint,
    action: target.closest('.leaflet-marker-icon') ? 'marker-press' : 'press',
  };
  return { nativeEvent } as PressEvent;
}
