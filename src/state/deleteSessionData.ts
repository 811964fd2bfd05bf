import type { DeviceServices } from '../services/device/types';
import { deleteOperationCache } from '../services/storage/operationCache';
import { useAlertStore } from './alertStore';

/** Deletes everything that the phone has stored about the operation of a finished session. */
export function deleteSessionData(device: DeviceServices): void {
  deleteOperationCache();
  useAlertStore.getState().clearAlerts();
  void device.imageCache.deleteImagesExcept(null);
}
