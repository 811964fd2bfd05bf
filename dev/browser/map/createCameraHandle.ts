import { latLngBounds, point, type Map as LeafletMap } from 'leaflet';
import type { EdgePadding } from 'react-native-maps';

import type { MapViewHandle } from '../../../src/services/device/types';
import { convertToCoordinate, convertToLeafletPosition } from './conversions';

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** As on Google Maps, the camera's center is the center of the area inside `padding`. */
export function createCameraHandle(
  map: LeafletMap,
  runCameraMove: (moveCamera: () => void) => void,
  padding = NO_PADDING
): MapViewHandle {
  const centerOffset = point(padding.left - padding.right, padding.top - padding.bottom).divideBy(
    2
  );
  const getCenter = () => map.containerPointToLatLng(map.getSize().divideBy(2).add(centerOffset));

  const setCamera: MapViewHandle['setCamera'] = ({
    center = convertToCoordinate(getCenter()),
    zoom = map.getZoom(),
  }) => {
    const centerPixel = map.project(convertToLeafletPosition(center), zoom).subtract(centerOffset);
    runCameraMove(() => map.setView(map.unproject(centerPixel, zoom), zoom, { animate: false }));
  };

  return {
    getCamera: async () => ({
      center: convertToCoordinate(getCenter()),
      zoom: map.getZoom(),
      heading: 0,
      pitch: 0,
    }),
    setCamera,
    animateCamera: setCamera,
    fitToCoordinates: (coordinates = [], { edgePadding = NO_PADDING } = {}) => {
      runCameraMove(() =>
        map.fitBounds(latLngBounds(coordinates.map(convertToLeafletPosition)), {
          paddingTopLeft: [padding.left + edgePadding.left, padding.top + edgePadding.top],
          paddingBottomRight: [
            padding.right + edgePadding.right,
            padding.bottom + edgePadding.bottom,
          ],
          animate: false,
        })
      );
    },
  };
}
