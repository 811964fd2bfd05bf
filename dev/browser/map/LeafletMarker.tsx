import { divIcon } from 'leaflet';
import { useImperativeHandle, useState, type JSX, type RefAttributes } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import type { MapMarkerProps } from 'react-native-maps';

import type { MarkerHandle } from '../../../src/services/device/types';
import { convertToLeafletPosition, convertToPressEvent } from './conversions';

// Leaflet adds a marker's y pixel to its offset, so one zIndex step must exceed any screen height.
const Z_INDEX_STEP = 10_000;

export function LeafletMarker({
  ref,
  coordinate,
  anchor = { x: 0.5, y: 1 },
  rotation = 0,
  opacity = 1,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps & RefAttributes<MarkerHandle>): JSX.Element {
  const [contentElement] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: contentElement, className: '', iconSize: [0, 0] }));
  useImperativeHandle(ref, () => ({ redraw: () => {} }));

  const contentStyle = {
    position: 'absolute',
    width: 'max-content',
    translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
    transformOrigin: `${100 * anchor.x}% ${100 * anchor.y}%`,
    rotate: `${rotation}deg`,
  } as const;

  return (
    <Marker
      position={convertToLeafletPosition(coordinate)}
      icon={icon}
      opacity={opacity}
      zIndexOffset={zIndex * Z_INDEX_STEP}
      keyboard={false}
      bubblingMouseEvents
      eventHandlers={{ click: (event) => onPress?.(convertToPressEvent(event)) }}
    >
      {createPortal(<div style={contentStyle}>{children}</div>, contentElement)}
    </Marker>
  );
}
