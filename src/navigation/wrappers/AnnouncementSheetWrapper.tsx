/** Not a route: Operation Info mounts it. The sender's own banner confirms that it was sent. */

import { useMutation } from '@tanstack/react-query';
import { useState, type JSX } from 'react';

import { AnnouncementSheet } from '../../components/announcement';
import { useRequestId } from '../../hooks/useRequestId';
import { createAlert } from '../../services/api/alerts';
import { getErrorMessage, isTransientError } from '../../services/api/errors';
import type { AlertCreate } from '../../services/api/schema.generated';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { useAlertStore } from '../../state/alertStore';
import { useServices } from '../../state/ServicesContext';

function describeFailure(error: Error): string {
  const outcome = isTransientError(error) ? 'It may not have been sent.' : 'Not sent.';
  return `${outcome} ${getErrorMessage(error)}`;
}

export interface AnnouncementSheetWrapperProps {
  operationId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function AnnouncementSheetWrapper({
  operationId,
  isVisible,
  onClose,
}: AnnouncementSheetWrapperProps): JSX.Element {
  const { apiClient } = useServices();
  const upsertAlert = useAlertStore((state) => state.upsertAlert);
  const [lastSentId, setLastSentId] = useState<string>();
  const { getRequestId, resetRequestId } = useRequestId();
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (alert: AlertCreate) => createAlert(apiClient, operationId, alert),
  });

  function handleClose(): void {
    // The same text at a later time is a new announcement, which the server must not deduplicate.
    resetRequestId();
    reset();
    onClose();
  }

  function handleSend(message: string): void {
    mutate(
      { id: getRequestId(message), kind: 'announcement', message },
      {
        onSuccess: (alert) => {
          playSuccessHaptic();
          upsertAlert(alert);
          setLastSentId(alert.id);
          handleClose();
        },
        onError: playErrorHaptic,
      }
    );
  }

  return (
    <AnnouncementSheet
      // A new key starts an empty draft.
      key={lastSentId}
      isVisible={isVisible}
      isSending={isPending}
      sendError={error ? describeFailure(error) : undefined}
      onSend={handleSend}
      onClose={handleClose}
    />
  );
}
