export {
  calculateOverlayBounds,
  calculateOverlayCorners,
  getOverlayCenter,
  isOverlayWithinMap,
  type ImageSize,
  type OverlayGeometry,
  type OverlayPlacement,
  type Pixel,
} from './geometry';
export { limitImageSize } from './imageSize';
export {
  addMatchPixel,
  addMatchPosition,
  EMPTY_MATCH,
  isPixelExpected,
  removeLastMatchPoint,
  type LandmarkMatch,
} from './landmarkMatch';
export {
  calculateNudgedValue,
  formatPlacement,
  parsePlacementField,
  validatePlacement,
  type PlacementErrors,
  type PlacementField,
  type PlacementTexts,
} from './placementFields';
export type { FitError } from './twoPointFit';
