/** Not a route: Operation Info mounts it. The sender's own banner confirms that it was sent. */

import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type JSX } from 'react';

import { AnnouncementSheet } from '../../components/announcement';
import { createAlert } from '../../services/api/alerts';
import { getErrorMessage } from '../../services/api/errors';
import type { AlertCreate } from '../../services/api/schema.generated';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { useAlertStore } from '../../state/alertStore';
import { useServices } from '../../state/ServicesContext';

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
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (alert: AlertCreate) => createAlert(apiClient, operationId, alert),
  });

  function handleSend(message: string): void {
    mutate(
      { id: randomUUID(), kind: 'announcement', message },
      {
        onSuccess: (alert) => {
          playSuccessHaptic();
          upsertAlert(alert);
          setLastSentId(alert.id);
          onClose();
        },
        onError: playErrorHaptic,
      }
    );
  }

  function handleClose(): void {
    reset();
    onClose();
  }

  return (
    <AnnouncementSheet
      // A new key starts an empty draft.
      key={lastSentId}
      isVisible={isVisible}
      isSending={isPending}
      sendError={error ? `Not sent. ${getErrorMessage(error)}` : undefined}
      onSend={handleSend}
      onClose={handleClose}
    />
  );
}
