/** Asks before ending the operation, and warns if that would hide an open SOS. */

import type { JSX } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from '../common';

export interface EndOperationDialogProps extends Pick<
  ConfirmDialogProps,
  'isVisible' | 'isBusy' | 'onConfirm' | 'onCancel'
> {
  operationName: string;
  hasOpenSos: boolean;
}

export function EndOperationDialog({
  operationName,
  hasOpenSos,
  ...dialogProps
}: EndOperationDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon={hasOpenSos ? 'medkit-outline' : 'flag-outline'}
      title={`End ${operationName}?`}
      message={
        hasOpenSos
          ? "An SOS is still open. Ending removes the injured player's position from every phone, and can't be undone."
          : "Every player returns to the lobby and stops sharing their position. This can't be undone."
      }
      confirmLabel="End"
      cancelLabel="Cancel"
      {...dialogProps}
    />
  );
}
