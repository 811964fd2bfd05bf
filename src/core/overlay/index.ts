export {
  calculateOverlayBounds,
  calculateOverlayCorners,
  convertPixelToPosition,
  getOverlayCenter,
  isOverlayWithinMap,
  type ImageSize,
  type OverlayBounds,
  type OverlayGeometry,
  type OverlayPlacement,
  type Pixel,
} from './geometry';
export {
  calculateNudgedValue,
  formatPlacement,
  placementSchema,
  type PlacementField,
  type PlacementTexts,
} from './placementFields';
export {
  arePixelsTooClose,
  fitOverlayToLandmarks,
  type FitError,
  type Landmark,
} from './twoPointFit';
