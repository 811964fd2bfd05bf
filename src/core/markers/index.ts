export {
  estimateLabelWidth,
  LABEL_HEIGHT,
  LABEL_PADDING,
  OWN_SYMBOL_SIZE,
  SYMBOL_FRAME_SIZE,
  SYMBOL_SIZE,
} from './dimensions';
export { findMarkerAt } from './hitTest';
export { layOutMarkers, type LabelSide, type PlacedMarker } from './markerLayout';
export { measureDistance, projectPosition } from './projection';
