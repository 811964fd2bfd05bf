/** "Share with screen off": the location task that publishes over HTTP. It needs no React tree. */

import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

import { isLeaseValid, type LocationFix } from '../core/location';
import { listAlerts } from '../services/api/alerts';
import { getRequestExitReason } from '../services/api/errors';
import { updatePosition } from '../services/api/positions';
import type { OpenAlerts } from '../services/api/schema.generated';
import { createServices } from '../services/createServices';
import type { DeviceServices } from '../services/device/types';
import { createBackgroundPublisher } from '../services/location/backgroundPublisher';
import { deleteOperationCache } from '../services/storage/operationCache';
import { useAlertStore } from './alertStore';
import { exitOperation } from './exitOperation';
import { flushSosOutbox } from './flushSosOutbox';
import { loadPersistedState } from './loadPersistedState';
import { useLocationStore } from './locationStore';
import { useProfileStore } from './profileStore';
import { receiveAlerts } from './receiveAlerts';
import { getServerNowMs, recordServerTime } from './serverClockStore';
import { isJoinedOperation, useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSharingLeaseStore } from './sharingLeaseStore';

/** iOS may stop running the task on a still phone, but its timers keep running. */
const HEARTBEAT_INTERVAL_MS = 1_000;
const REQUEST_INTERVAL_MS = 5_000;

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

async function handleResponse(
  device: DeviceServices,
  operationId: string,
  request: Promise<OpenAlerts>
): Promise<void> {
  try {
    const openAlerts = await request;
    // In the foreground the socket may already have delivered a newer list.
    if (AppState.currentState === 'background' && isJoinedOperation(operationId)) {
      recordServerTime(openAlerts.serverTime);
      await receiveAlerts(device.notifications, openAlerts);
    }
  } catch (error) {
    // Other failures are not retried, because the next request replaces this one.
    const exitReason = getRequestExitReason(error);
    if (exitReason && isJoinedOperation(operationId)) {
      exitOperation(exitReason);
      // The hooks that normally delete the caches may not be mounted.
      deleteOperationCache();
      useAlertStore.getState().clearAlerts();
      void device.imageCache.deleteImagesExcept(null);
      await stopBackgroundSharing(device);
    }
  }
}

function isRequestDue(lastRequestAtMs: number): boolean {
  return Math.abs(Date.now() - lastRequestAtMs) >= REQUEST_INTERVAL_MS;
}

/** Call it at module scope of the entry point: the system may launch the app only for the task. */
export function registerBackgroundSharing(device: DeviceServices): void {
  const publisher = createBackgroundPublisher(device.location, getServerNowMs);
  let apiClient: AxiosInstance | undefined;
  let lastFlushAtMs = -Infinity;
  let lastPollAtMs = -Infinity;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHeartbeat(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => void runTask([]), HEARTBEAT_INTERVAL_MS);
  }

  async function flushOutboxIfDue(client: AxiosInstance): Promise<void> {
    if (isRequestDue(lastFlushAtMs)) {
      lastFlushAtMs = Date.now();
      await flushSosOutbox(client);
    }
  }

  /** Sends the position or, without one, polls. Either response lists the open alerts. */
  async function contactServerIfDue(
    client: AxiosInstance,
    operationId: string,
    taskFixes: LocationFix[]
  ): Promise<void> {
    const foregroundFix = useLocationStore.getState().fix;
    await publisher.publishIfDue(foregroundFix ? [foregroundFix, ...taskFixes] : taskFixes, (fix) =>
      handleResponse(device, operationId, updatePosition(client, operationId, fix))
    );
    if (!publisher.hasCurrentFix() && isRequestDue(lastPollAtMs)) {
      lastPollAtMs = Date.now();
      await handleResponse(device, operationId, listAlerts(client, operationId));
    }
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

    apiClient ??= createServices({ device, apiUrl, deviceId }).apiClient;
    await Promise.all([
      flushOutboxIfDue(apiClient),
      contactServerIfDue(apiClient, operationId, taskFixes),
    ]);
  }

  device.locationTask.defineTask(runTask);
  AppState.addEventListener('change', scheduleHeartbeat);
}
