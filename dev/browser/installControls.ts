import { writeCameraState, type CameraState } from './cameraState';
import { readGpsState, writeGpsState, type GpsState } from './gpsState';

declare global {
  interface Window {
    updateGpsState(changes: Partial<GpsState>): void;
    updateCameraState(changes: Partial<CameraState>): void;
  }
}

/** Lets the control panel and Playwright operate the simulated phone from outside the app. */
export function installControls(): void {
  // `AppState` is derived from this property in a browser.
  Object.defineProperty(document, 'visibilityState', {
    get: () => (readGpsState().screen === 'on' ? 'visible' : 'hidden'),
  });
  writeGpsState({ screen: 'on' });

  window.updateGpsState = writeGpsState;
  window.updateCameraState = writeCameraState;
}
