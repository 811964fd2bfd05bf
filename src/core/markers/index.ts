export { clusterItems, type Cluster, type ClusterItem } from './clustering';
export {
  estimateLabelWidth,
  LABEL_GAP,
  LABEL_HEIGHT,
  LABEL_PADDING,
  OWN_SYMBOL_SIZE,
} from './dimensions';
export { findMarkerAt } from './hitTest';
export { layOutMarkers, type LabelSide, type MarkerItem, type PlacedMarker } from './markerLayout';
export { projectPosition } from './projection';
export { calculateZoomToInclude, filterOnScreen, type Viewport } from './viewport';
