export {
  estimateLabelWidth,
  LABEL_GAP,
  LABEL_HEIGHT,
  LABEL_PADDING,
  OWN_SYMBOL_SIZE,
} from './dimensions';
export { findMarkerAt } from './hitTest';
export { layOutMarkers, type LabelSide, type MarkerItem } from './markerLayout';
export { measureDistance, projectPosition } from './projection';
