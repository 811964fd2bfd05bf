export {
  estimateLabelWidth,
  LABEL_HEIGHT,
  LABEL_PADDING,
  OWN_SYMBOL_SIZE,
  SYMBOL_FRAME_SIZE,
  SYMBOL_SIZE,
} from './dimensions';
export { placeLabels, type LabelSide } from './labelPlacement';
