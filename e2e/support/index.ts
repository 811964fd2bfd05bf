export { expect } from '@playwright/test';

export { DEMO_OPERATION } from '../../dev/simulator/demoOperation';
export { captureScreen, STANDARD_PHONE } from './captureScreen';
export type { Device } from './Device';
export { test } from './fixtures';
export {
  getOperationRow,
  getReconnectingBanner,
  joinOperation,
  leaveOperation,
  restartWithInvalidToken,
  saveCallsign,
  selectUnit,
  submitJoinForm,
  waitForFieldMap,
  waitForLivePosition,
} from './flows';
export {
  expectMarkerAt,
  getOverlay,
  getPlayerMarkers,
  readOverlay,
  getScreenPoint,
  tapMap,
  zoomMapOut,
} from './map';
export { BLUE_ALPHA, BLUE_BETA, offsetPosition, RED_ALPHA, RED_BETA } from './site';
