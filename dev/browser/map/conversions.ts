/** Converts between the types of Leaflet and those of react-native-maps. */
import type { LatLngBounds, LatLngLiteral, LeafletMouseEvent } from 'leaflet';
import type { LatLng, Region } from 'react-native-maps';

export function toLeafletPosition({ latitude, longitude }: LatLng): LatLngLiteral {
  return { lat: latitude, lng: longitude };
}

export function toCoordinate({ lat, lng }: LatLngLiteral): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion(bounds: LatLngBounds): Region {
  return {
    ...toCoordinate(bounds.getCenter()),
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Builds a press event that has only `nativeEvent`, the one part that the app reads. */
export function toPressEvent<PressEvent>(event: LeafletMouseEvent): PressEvent {
  const target = event.originalEvent.target as Element;
  const nativeEvent = {
    coordinate: toCoordinate(event.latlng.wrap()),
    position: event.containerPoint,
    action: target.closest('.leaflet-marker-icon') ? 'marker-press' : 'press',
  };
  return { nativeEvent } as PressEvent;
}
