export { OwnMarker, type OwnMarkerProps } from './OwnMarker';
export { PlayerMarkers, type PlayerMarkersProps } from './PlayerMarkers';
export { SatelliteMap, type SatelliteMapProps } from './SatelliteMap';
export { TargetLine, type TargetLineProps } from './TargetLine';
export { TargetMarker, type TargetMarkerProps } from './TargetMarker';
export { useFollowingCamera } from './useFollowingCamera';
