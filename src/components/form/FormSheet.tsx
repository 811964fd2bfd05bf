/** A short form in a sheet. A tap outside it submits, so only Cancel discards what was typed. */

import type { JSX, ReactNode } from 'react';

import { ActionButton, BottomSheet, ButtonRow } from '../common';

export interface FormSheetProps {
  title: string;
  onSubmit: () => void;
  onCancel: () => void;
  onShow?: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  onSubmit,
  onCancel,
  onShow,
  children,
}: FormSheetProps): JSX.Element {
  return (
    <BottomSheet
      isVisible
      title={title}
      footer={
        <ButtonRow>
          <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
          <ActionButton label="Done" onPress={onSubmit} />
        </ButtonRow>
      }
      onDismiss={onSubmit}
      onShow={onShow}
    >
      {children}
    </BottomSheet>
  );
}
