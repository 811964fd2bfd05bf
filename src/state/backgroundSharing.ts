/** "Share with screen off": when the location task may run. It needs no React tree. */

import { AppState } from 'react-native';

import { isLeaseValid, type LocationFix } from '../core/location';
import { createServices } from '../services/createServices';
import type { DeviceServices } from '../services/device/types';
import { createBackgroundExchange, type BackgroundExchange } from './backgroundExchange';
import { loadPersistedState } from './loadPersistedState';
import { useProfileStore } from './profileStore';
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

/** Call it at module scope of the entry point: the system may launch the app only for the task. */
export function registerBackgroundSharing(device: DeviceServices): void {
  let exchange: BackgroundExchange | undefined;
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

    exchange ??= createBackgroundExchange(createServices({ device, apiUrl, deviceId }));
    await exchange.sendDueRequests(operationId, taskFixes);
    if (getSharedOperationId() === null) {
      await stopBackgroundSharing(device);
    }
  }

  device.locationTask.defineTask(runTask);
  AppState.addEventListener('change', scheduleHeartbeat);
}
