/** Asks inside the banner: the bar may be in a modal, over which iOS would not present a dialog. */

import type { JSX } from 'react';

import { BannerButton } from './BannerButton';
import { BannerDetails } from './BannerDetails';

export interface BannerConfirmationProps {
  question: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function BannerConfirmation({
  question,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: BannerConfirmationProps): JSX.Element {
  return (
    <BannerDetails message={question}>
      <BannerButton
        label={confirmLabel}
        variant="dangerOutline"
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <BannerButton label="Keep SOS" isDisabled={isBusy} onPress={onCancel} />
    </BannerDetails>
  );
}
