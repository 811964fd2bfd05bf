/** Asks before leaving the operation. */

import type { JSX } from 'react';

import { ConfirmDialog } from '../common';

const SOS_WARNINGS = {
  sending: "Your SOS hasn't been sent yet. Leaving cancels it.",
  received: 'Your SOS stays open, and everyone still sees where you raised it.',
  cancelling: 'Your SOS may still be open.',
};

export interface LeaveDialogProps {
  isVisible: boolean;
  /** Undefined until the operation has loaded. */
  operationName?: string;
  sosStatus?: keyof typeof SOS_WARNINGS;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveDialog({
  operationName = 'this operation',
  sosStatus,
  ...dialogProps
}: LeaveDialogProps): JSX.Element {
  const message =
    'Your team will stop seeing you. Your unlocked subgroups and target will be cleared.';
  return (
    <ConfirmDialog
      icon="exit-outline"
      title={`Leave ${operationName}?`}
      message={sosStatus ? `${SOS_WARNINGS[sosStatus]}\n\n${message}` : message}
      confirmLabel="Leave"
      cancelLabel="Stay"
      {...dialogProps}
    />
  );
}
