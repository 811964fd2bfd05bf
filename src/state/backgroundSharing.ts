/** "Share with screen off": the location task. It needs no React tree. */

import debounce from 'lodash/debounce';

import type { LocationFix } from '../core/location';
import { isInBackground, subscribeToAppState } from '../services/appState';
import { createServices } from '../services/createServices';
import type { DeviceServices } from '../services/device/types';
import { createBackgroundClient, type BackgroundClient } from './backgroundClient';
import { loadPersistedState } from './loadPersistedState';
import { restoreCachedOperation } from './restoreCachedOperation';
import { useSharingLeaseStore } from './sharingLeaseStore';
import { getSharedOperationId, stopBackgroundSharing } from './sharingLifecycle';
import { watchBackgroundExit } from './watchBackgroundExit';

/** iOS may stop running the task on a still phone, so a timer runs it after this long without a run. */
const HEARTBEAT_DELAY_MS = 1_000;

/** Call it at module scope of the entry point: the system may launch the app only for the task. */
export function registerBackgroundSharing(device: DeviceServices): void {
  const { apiUrl } = device.config;
  if (apiUrl !== null) {
    defineLocationTask(device, apiUrl);
    watchBackgroundExit(device);
  }
}

function defineLocationTask(device: DeviceServices, apiUrl: string): void {
  const scheduleHeartbeat = debounce(() => void runTask([]), HEARTBEAT_DELAY_MS);
  let client: BackgroundClient | undefined;

  async function runTask(newFixes: LocationFix[]): Promise<void> {
    // In the foreground the socket publishes.
    if (!isInBackground()) return;

    // These three steps have an effect only on the first run of a process.
    const { deviceId } = await loadPersistedState();
    await restoreCachedOperation();
    client ??= createBackgroundClient(createServices({ device, apiUrl, deviceId }));

    const operationId = getSharedOperationId();
    if (operationId !== null) {
      useSharingLeaseStore.getState().renewLease();
      scheduleHeartbeat();
      await client.sendDueRequests(operationId, newFixes);
    }

    // Checked again, because a response may have closed the session.
    if (getSharedOperationId() === null) {
      await stopBackgroundSharing(device.locationTask);
    }
  }

  device.locationTask.defineTask(runTask);
  subscribeToAppState(scheduleHeartbeat);
}
