export { BitmapMarker, type BitmapMarkerProps } from './BitmapMarker';
export { convertToLatLng, convertToPosition } from './coordinates';
export { FieldMap, type FieldMapProps } from './FieldMap';
export type { MarkerSubject } from './fieldMarkers';
export { FieldOverlay, type FieldOverlayProps } from './FieldOverlay';
export { OwnMarker, type OwnMarkerProps } from './OwnMarker';
export { FIELD_ZOOM, SatelliteMap, type SatelliteMapProps } from './SatelliteMap';
export { TargetMarker, type TargetMarkerProps } from './TargetMarker';
export { useFollowingCamera } from './useFollowingCamera';
