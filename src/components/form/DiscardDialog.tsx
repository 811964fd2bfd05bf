/** The question that `useDiscardGuard` asks. */

import type { JSX } from 'react';

import { ConfirmDialog } from '../common';

export interface DiscardDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon="trash-outline"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
