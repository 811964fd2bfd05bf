import type { JSX } from 'react';

import { ButtonRow } from '../common';
import { BannerButton } from './BannerButton';
import { BannerText } from './BannerText';

export interface BannerConfirmationProps {
  question: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks in place: the bar may be inside a modal, over which iOS would not present a dialog. */
export function BannerConfirmation({
  question,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: BannerConfirmationProps): JSX.Element {
  return (
    <>
      <BannerText>{question}</BannerText>
      <ButtonRow>
        <BannerButton
          label={confirmLabel}
          variant="dangerOutline"
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <BannerButton label="Keep SOS" isDisabled={isBusy} onPress={onCancel} />
      </ButtonRow>
    </>
  );
}
