/** The HTTP traffic of a phone in the background: its position and SOS out, the open alerts in. */

import { AppState } from 'react-native';

import type { LocationFix } from '../core/location';
import { UNSENT_SOS_NOTIFICATION } from '../core/notifications';
import { listAlerts } from '../services/api/alerts';
import { updatePosition } from '../services/api/positions';
import type { OpenAlerts } from '../services/api/schema.generated';
import type { Services } from '../services/createServices';
import { createBackgroundPublisher } from '../services/location/backgroundPublisher';
import { deleteSessionData } from './deleteSessionData';
import { exitOperationIfRefused } from './exitOperation';
import { flushSosOutbox } from './flushSosOutbox';
import { useLocationStore } from './locationStore';
import { receiveAlerts } from './receiveAlerts';
import { getServerNowMs, recordServerTime } from './serverClockStore';
import { isJoinedOperation, useSessionStore } from './sessionStore';

const REQUEST_INTERVAL_MS = 5_000;

export interface BackgroundExchange {
  /** Closes the session if the server says that it is over. */
  sendDueRequests: (operationId: string, newFixes: LocationFix[]) => Promise<void>;
}

/** Returns a function that is true at most once an interval. It needs no timer. */
function createIntervalCheck(): () => boolean {
  let lastDueAtMs = -Infinity;
  return () => {
    const isDue = Math.abs(Date.now() - lastDueAtMs) >= REQUEST_INTERVAL_MS;
    if (isDue) lastDueAtMs = Date.now();
    return isDue;
  };
}

export function createBackgroundExchange({ apiClient, device }: Services): BackgroundExchange {
  const publisher = createBackgroundPublisher(device.location, getServerNowMs);
  const isFlushDue = createIntervalCheck();
  const isPollDue = createIntervalCheck();

  async function handleResponse(operationId: string, request: Promise<OpenAlerts>): Promise<void> {
    try {
      const openAlerts = await request;
      // In the foreground the socket may already have delivered a newer list.
      if (AppState.currentState === 'background' && isJoinedOperation(operationId)) {
        recordServerTime(openAlerts.serverTime);
        await receiveAlerts(device.notifications, openAlerts);
      }
    } catch (error) {
      // Other failures are not retried, because the next request replaces this one.
      exitOperationIfRefused(operationId, error);
    }
  }

  /** Either response lists the open alerts. */
  async function sendPositionOrPoll(operationId: string, newFixes: LocationFix[]): Promise<void> {
    const foregroundFix = useLocationStore.getState().fix;
    await publisher.publishIfDue(foregroundFix ? [foregroundFix, ...newFixes] : newFixes, (fix) =>
      handleResponse(operationId, updatePosition(apiClient, operationId, fix))
    );
    if (!publisher.hasCurrentFix() && isPollDue()) {
      await handleResponse(operationId, listAlerts(apiClient, operationId));
    }
  }

  return {
    async sendDueRequests(operationId, newFixes) {
      await Promise.all([
        isFlushDue() && flushSosOutbox(apiClient),
        sendPositionOrPoll(operationId, newFixes),
      ]);

      const { session, exitNotice } = useSessionStore.getState();
      if (session === null) {
        deleteSessionData(device);
      }
      if (exitNotice?.hasUnsentSos) {
        await device.notifications.showNotification(UNSENT_SOS_NOTIFICATION);
      }
    },
  };
}
