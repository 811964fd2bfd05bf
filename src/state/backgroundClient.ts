/** The HTTP traffic of a phone in the background: it sends position and SOS, and receives alerts. */

import throttle from 'lodash/throttle';

import type { LocationFix } from '../core/location';
import { listAlerts } from '../services/api/alerts';
import { updatePosition } from '../services/api/positions';
import type { OpenAlerts } from '../services/api/schema.generated';
import { isInBackground } from '../services/appState';
import type { Services } from '../services/createServices';
import { createBackgroundPublisher } from '../services/location/backgroundPublisher';
import { exitOperationIfRefused } from './exitOperation';
import { flushSosOutbox } from './flushSosOutbox';
import { useLocationStore } from './locationStore';
import { receiveAlerts } from './receiveAlerts';
import { getServerNowMs, recordServerTime } from './serverClockStore';
import { isJoinedOperation } from './sessionStore';

const REQUEST_INTERVAL_MS = 5_000;

export interface BackgroundClient {
  /** Never rejects. Closes the session if the server says that it is over. */
  sendDueRequests: (operationId: string, newFixes: LocationFix[]) => Promise<void>;
}

export function createBackgroundClient({ apiClient, device }: Services): BackgroundClient {
  const publisher = createBackgroundPublisher(device.location, getServerNowMs);
  const flushOutboxIfDue = throttle(flushSosOutbox, REQUEST_INTERVAL_MS, { trailing: false });
  const pollAlertsIfDue = throttle(pollAlerts, REQUEST_INTERVAL_MS, { trailing: false });

  async function handleResponse(operationId: string, request: Promise<OpenAlerts>): Promise<void> {
    try {
      const openAlerts = await request;
      // In the foreground the socket may already have delivered a newer list.
      if (isInBackground() && isJoinedOperation(operationId)) {
        recordServerTime(openAlerts.serverTime);
        await receiveAlerts(device.notifications, openAlerts);
      }
    } catch (error) {
      // Other failures are not retried, because the next request replaces this one.
      exitOperationIfRefused(operationId, error);
    }
  }

  function pollAlerts(operationId: string): Promise<void> {
    return handleResponse(operationId, listAlerts(apiClient, operationId));
  }

  /** The response to a position lists the open alerts, so only a phone without GPS polls. */
  async function sendPositionOrPoll(operationId: string, newFixes: LocationFix[]): Promise<void> {
    const foregroundFix = useLocationStore.getState().fix;
    const fixes = foregroundFix === null ? newFixes : [foregroundFix, ...newFixes];
    await publisher.publishIfDue(fixes, (fix) =>
      handleResponse(operationId, updatePosition(apiClient, operationId, fix))
    );
    if (!publisher.hasCurrentFix()) {
      await pollAlertsIfDue(operationId);
    }
  }

  return {
    async sendDueRequests(operationId, newFixes) {
      await Promise.all([flushOutboxIfDue(apiClient), sendPositionOrPoll(operationId, newFixes)]);
    },
  };
}
