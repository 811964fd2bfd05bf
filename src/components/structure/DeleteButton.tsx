/** Deletes a force or unit, after a confirmation if more than its name would be lost. */

import { useState, type JSX } from 'react';

import { colors } from '../../styles';
import { ConfirmDialog, IconButton, type IconName } from '../common';

export interface DeleteButtonProps {
  icon: IconName;
  itemName: string;
  /** The confirmation's message. Without it, the button deletes immediately. */
  warning?: string;
  isDisabled?: boolean;
  onDelete: () => void;
}

export function DeleteButton({
  icon,
  itemName,
  warning,
  isDisabled,
  onDelete,
}: DeleteButtonProps): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon={icon}
        label={`Delete ${itemName}`}
        color={colors.textSecondary}
        disabled={isDisabled}
        onPress={() => (warning ? setIsConfirming(true) : onDelete())}
      />
      {isConfirming && warning !== undefined && (
        <ConfirmDialog
          isVisible
          icon="trash-outline"
          title={`Delete ${itemName}?`}
          message={warning}
          confirmLabel="Delete"
          cancelLabel="Keep"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
