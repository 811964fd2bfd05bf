import type { JSX } from 'react';
import { Circle, Polyline } from 'react-leaflet';
import type { MapCircleProps, MapPolylineProps } from 'react-native-maps';

import { convertToLeafletPosition } from './conversions';

export function LeafletPolyline({
  coordinates,
  strokeColor,
  strokeWidth,
}: MapPolylineProps): JSX.Element {
  return (
    <Polyline
      className="map-polyline"
      positions={coordinates.map(convertToLeafletPosition)}
      pathOptions={{ color: strokeColor, weight: strokeWidth }}
      interactive={false}
    />
  );
}

export function LeafletCircle({
  center,
  radius,
  strokeColor,
  strokeWidth,
  fillColor,
}: MapCircleProps): JSX.Element {
  return (
    <Circle
      className="map-circle"
      center={convertToLeafletPosition(center)}
      radius={radius}
      pathOptions={{ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1 }}
      interactive={false}
    />
  );
}
