/** "Share with screen off": the location task that publishes over HTTP. It needs no React tree. */

import { AppState } from 'react-native';

import { isLeaseValid, type LocationFix } from '../core/location';
import { getApiError, getExitReason } from '../services/api/errors';
import { updatePosition } from '../services/api/positions';
import { createServices, type Services } from '../services/createServices';
import type { DeviceServices } from '../services/device/types';
import { createBackgroundPublisher } from '../services/location/backgroundPublisher';
import { deleteOperationCache } from '../services/storage/operationCache';
import { exitOperation } from './exitOperation';
import { loadPersistedState } from './loadPersistedState';
import { useLocationStore } from './locationStore';
import { useProfileStore } from './profileStore';
import { getServerNowMs, recordServerTime } from './serverClockStore';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSharingLeaseStore } from './sharingLeaseStore';

/** iOS may stop running the task on a still phone, but its timers keep running. */
const HEARTBEAT_INTERVAL_MS = 1_000;

export function stopBackgroundSharing(device: DeviceServices): Promise<void> {
  useSharingLeaseStore.getState().revokeLease();
  return device.locationTask.stopTask();
}

/** Returns null if sharing must stop. */
function getSharedOperationId(): string | null {
  const { lease, isHeadless } = useSharingLeaseStore.getState();
  const isAllowed =
    useSettingsStore.getState().isBackgroundSharingEnabled &&
    lease !== null &&
    isLeaseValid(lease, isHeadless, Date.now());
  return isAllowed ? (useSessionStore.getState().session?.operationId ?? null) : null;
}

async function sendFix(
  { apiClient, device }: Services,
  operationId: string,
  fix: LocationFix
): Promise<void> {
  try {
    const { serverTime } = await updatePosition(apiClient, operationId, fix);
    recordServerTime(serverTime);
  } catch (error) {
    // Other failures are not retried, because the next position replaces this one.
    const apiError = getApiError(error);
    const exitReason = apiError && getExitReason(apiError.code);
    if (exitReason && operationId === getSharedOperationId()) {
      exitOperation(exitReason);
      // The hooks that normally delete the caches may not be mounted.
      deleteOperationCache();
      void device.imageCache.deleteImagesExcept(null);
      await stopBackgroundSharing(device);
    }
  }
}

/** Call it at module scope of the entry point: the system may launch the app only for the task. */
export function registerBackgroundSharing(device: DeviceServices): void {
  const publisher = createBackgroundPublisher(device.location, getServerNowMs);
  let cachedServices: Services | undefined;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHeartbeat(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => void runTask([]), HEARTBEAT_INTERVAL_MS);
  }

  async function runTask(taskFixes: LocationFix[]): Promise<void> {
    // In the foreground the socket publishes.
    if (AppState.currentState !== 'background') {
      return;
    }
    const deviceId = useProfileStore.getState().deviceId ?? (await loadPersistedState()).deviceId;
    const operationId = getSharedOperationId();
    const { apiUrl } = device.config;
    if (operationId === null || apiUrl === null) {
      await stopBackgroundSharing(device);
      return;
    }
    useSharingLeaseStore.getState().renewLease();
    scheduleHeartbeat();

    const services = (cachedServices ??= createServices({ device, apiUrl, deviceId }));
    const foregroundFix = useLocationStore.getState().fix;
    const fixes = foregroundFix ? [foregroundFix, ...taskFixes] : taskFixes;
    await publisher.publishIfDue(fixes, (fix) => sendFix(services, operationId, fix));
  }

  device.locationTask.defineTask(runTask);
  AppState.addEventListener('change', scheduleHeartbeat);
}
