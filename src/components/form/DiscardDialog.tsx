/** The question that `useDiscardGuard` asks. */

import type { JSX } from 'react';

import { ConfirmDialog } from '../common';

export interface DiscardDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** Replaces `message`, because a request that is under way cannot be recalled. */
  isSaving?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog({
  message,
  isSaving = false,
  ...props
}: DiscardDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon="trash-outline"
      message={isSaving ? 'They are being sent and may already have reached players.' : message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
