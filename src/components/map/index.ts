export { BitmapMarker } from './BitmapMarker';
export { convertToLatLng, convertToPosition } from './coordinates';
export { FieldMap } from './FieldMap';
export type { MarkerSubject } from './fieldMarkers';
export { FieldOverlay } from './FieldOverlay';
export { OwnPosition, type OwnPositionProps } from './OwnPosition';
export { FIELD_ZOOM, SatelliteMap } from './SatelliteMap';
export { useFollowingCamera } from './useFollowingCamera';
