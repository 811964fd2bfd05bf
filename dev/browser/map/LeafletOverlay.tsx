import { latLngBounds, type SVGOverlay as SvgOverlayLayer } from 'leaflet';
import { useEffect, useRef, type JSX } from 'react';
import type { ImageURISource } from 'react-native';
import { SVGOverlay } from 'react-leaflet';
import type { MapOverlayProps } from 'react-native-maps';

export function LeafletOverlay({
  image,
  bounds,
  opacity = 1,
  bearing = 0,
}: MapOverlayProps): JSX.Element {
  const layerRef = useRef<SvgOverlayLayer>(null);
  // react-leaflet applies the bounds of an SVGOverlay only when it creates the layer.
  useEffect(() => {
    layerRef.current?.setBounds(latLngBounds(bounds));
  }, [bounds]);

  const [[north], [south]] = bounds;
  // Leaflet takes the corners in any order; Android throws unless the north-east one is first.
  if (!bounds.flat().every(Number.isFinite) || north < south) {
    throw new Error(`bounds must be [[north, east], [south, west]], got ${JSON.stringify(bounds)}`);
  }

  return (
    <SVGOverlay
      ref={layerRef}
      bounds={bounds}
      pane="tilePane"
      zIndex={2}
      attributes={{ overflow: 'visible' }}
    >
      <image
        data-testid="map-overlay"
        data-bounds={JSON.stringify(bounds)}
        href={(image as ImageURISource).uri}
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        style={{ opacity, rotate: `${bearing}deg`, transformOrigin: 'center' }}
      />
    </SVGOverlay>
  );
}
