export { estimateLabelWidth, LABEL_HEIGHT, LABEL_PADDING, SYMBOL_SIZE } from './dimensions';
