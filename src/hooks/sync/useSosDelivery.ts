/** Delivers the SOS outbox for as long as the app runs. */

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { createRetryTimer } from '../../services/retryTimer';
import { showNoticeToast } from '../../services/toasts';
import { flushSosOutbox } from '../../state/flushSosOutbox';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useServices } from '../../state/ServicesContext';
import { useSosOutboxStore } from '../../state/sosOutboxStore';

const KEEP_AWAKE_TAG = 'unsentSos';

export function useSosDelivery(operationId: string | null, isForeground: boolean): void {
  useOutboxRetries(isForeground);
  useKeepAwakeWhileUnsent();
  useCancellationOnLeave(operationId);
}

function useOutboxRetries(isForeground: boolean): void {
  const { apiClient } = useServices();
  const { unsentSos, unsentCancellations } = useSosOutboxStore();
  const isJoined = useLiveOperationStore((state) => state.connectionStatus === 'joined');

  // `isJoined` and `isForeground` are dependencies so that a change of either skips the backoff.
  useEffect(() => {
    if (unsentSos === null && unsentCancellations.length === 0) return;
    let isCancelled = false;
    const retryTimer = createRetryTimer(() => void flushAndReschedule());

    async function flushAndReschedule(): Promise<void> {
      await flushSosOutbox(apiClient);
      if (!isCancelled) retryTimer.scheduleRetry();
    }

    void flushAndReschedule();
    return () => {
      isCancelled = true;
      retryTimer.resetBackoff();
    };
  }, [apiClient, unsentSos, unsentCancellations, isJoined, isForeground]);
}

/** Without background sharing, an automatic screen lock would suspend the retries. */
function useKeepAwakeWhileUnsent(): void {
  const hasUnsentSos = useSosOutboxStore((state) => state.unsentSos !== null);

  useEffect(() => {
    if (!hasUnsentSos) return;
    // Android rejects both calls while the app has no activity, and so no screen to keep on.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(() => undefined);
    };
  }, [hasUnsentSos]);
}

function useCancellationOnLeave(operationId: string | null): void {
  const { unsentSos, queueCancellation } = useSosOutboxStore();

  useEffect(() => {
    if (unsentSos !== null && unsentSos.operationId !== operationId) {
      queueCancellation(unsentSos);
      showNoticeToast('Your SOS was not sent, because you left the operation.');
    }
  }, [unsentSos, operationId, queueCancellation]);
}
