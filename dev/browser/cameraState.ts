import { CAMERA_STORAGE_KEY, readStoredObject, updateStoredObject } from './storedObject';

export interface CameraState {
  access: 'granted' | 'undetermined' | 'denied';
  isFailing: boolean;
  /** The text of the QR code that the camera points at. */
  visibleText: string | null;
}

export function readCameraState(): CameraState {
  return readStoredObject<CameraState>(CAMERA_STORAGE_KEY, {
    access: 'granted',
    isFailing: false,
    visibleText: null,
  });
}

export function writeCameraState(changes: Partial<CameraState>): void {
  updateStoredObject(CAMERA_STORAGE_KEY, changes);
}
