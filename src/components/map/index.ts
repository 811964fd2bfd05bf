export { BitmapMarker, type BitmapMarkerProps } from './BitmapMarker';
export { convertToLatLng, convertToPosition } from './coordinates';
export { FieldOverlay, type FieldOverlayProps } from './FieldOverlay';
export { OwnMarker, type OwnMarkerProps } from './OwnMarker';
export { PlayerMarkers, type PlayerMarkersProps } from './PlayerMarkers';
export { FIELD_ZOOM, SatelliteMap, type SatelliteMapProps } from './SatelliteMap';
export { TargetLine, type TargetLineProps } from './TargetLine';
export { TargetMarker, type TargetMarkerProps } from './TargetMarker';
export { useFollowingCamera } from './useFollowingCamera';
