/** Asks before leaving the operation. */

import type { JSX } from 'react';

import { ConfirmDialog } from '../common';

export interface LeaveDialogProps {
  isVisible: boolean;
  /** Undefined until the operation has loaded. */
  operationName?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveDialog({
  operationName = 'this operation',
  ...dialogProps
}: LeaveDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon="exit-outline"
      title={`Leave ${operationName}?`}
      message="Your team will stop seeing you. Your unlocked subgroups and target will be cleared."
      confirmLabel="Leave"
      cancelLabel="Stay"
      {...dialogProps}
    />
  );
}
