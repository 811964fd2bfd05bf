/** Asks before leaving the operation. */

import type { JSX } from 'react';

import { describeLeave, type SosStatus } from '../../core/leave';
import { ConfirmDialog } from '../common';

export interface LeaveDialogProps {
  isVisible: boolean;
  /** Undefined until the operation has loaded. */
  operationName?: string;
  sosStatus?: SosStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveDialog({
  operationName = 'this operation',
  sosStatus,
  ...dialogProps
}: LeaveDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon="exit-outline"
      title={`Leave ${operationName}?`}
      message={describeLeave(sosStatus)}
      confirmLabel="Leave"
      cancelLabel="Stay"
      {...dialogProps}
    />
  );
}
