/** One attempt to deliver the SOS outbox. Attempts may overlap: the server stores an id once. */

import type { AxiosInstance } from 'axios';

import {
  calculateFixAgeMs,
  calculateRemainingLifetimeMs,
  type LocationFix,
} from '../core/location';
import { clearAlert, createAlert } from '../services/api/alerts';
import { getRequestExitReason } from '../services/api/exitReason';
import type { AlertCreate } from '../services/api/schema.generated';
import { useAlertStore } from './alertStore';
import { exitOperationIfRefused } from './exitOperation';
import { useLocationStore } from './locationStore';
import { getServerNowMs } from './serverClockStore';
import { isJoinedOperation } from './sessionStore';
import { useSosOutboxStore, type SosReference, type UnsentSos } from './sosOutboxStore';

/** An expired fix is sent with its age, since the server's last position may be much older. */
function buildPositionFields(fix: LocationFix): Partial<AlertCreate> {
  const { lat, lng } = fix;
  if (calculateRemainingLifetimeMs(fix, Date.now(), getServerNowMs()) > 0) {
    return { lat, lng };
  }
  const ageMs = calculateFixAgeMs(fix, Date.now(), getServerNowMs());
  return { lat, lng, positionAgeSeconds: Math.round(ageMs / 1_000) };
}

async function sendSos(apiClient: AxiosInstance, sos: UnsentSos): Promise<void> {
  const { operationId, alertId } = sos;
  const fix = useLocationStore.getState().fix ?? sos.fix;
  try {
    const alert = await createAlert(apiClient, operationId, {
      ...(fix && buildPositionFields(fix)),
      id: alertId,
      kind: 'sos',
    });
    const { unsentSos, confirmSos } = useSosOutboxStore.getState();
    // Otherwise the SOS was cancelled meanwhile, or a newer list has already confirmed it.
    if (unsentSos?.alertId === alertId && isJoinedOperation(operationId)) {
      useAlertStore.getState().upsertAlert(alert);
      confirmSos(alertId);
    }
  } catch (error) {
    exitOperationIfRefused(operationId, error);
  }
}

async function sendCancellation(
  apiClient: AxiosInstance,
  { operationId, alertId }: SosReference
): Promise<void> {
  try {
    await clearAlert(apiClient, operationId, alertId);
  } catch (error) {
    // After an exit the server will never accept the cancellation, so it is not retried.
    if (getRequestExitReason(error) === null) return;
  }
  useAlertStore.getState().removeAlert(alertId);
  useSosOutboxStore.getState().confirmCancellation(alertId);
}

/** Never rejects: what could not be delivered stays in the outbox. */
export async function flushSosOutbox(apiClient: AxiosInstance): Promise<void> {
  const { unsentSos, unsentCancellations } = useSosOutboxStore.getState();
  const requests = unsentCancellations.map((sos) => sendCancellation(apiClient, sos));
  if (unsentSos !== null && isJoinedOperation(unsentSos.operationId)) {
    requests.push(sendSos(apiClient, unsentSos));
  }
  await Promise.all(requests);
}
