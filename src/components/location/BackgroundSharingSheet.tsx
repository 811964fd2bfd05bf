/** Asks for consent to background sharing. It has no `onDismiss`, so a stray tap cannot answer it. */

import type { JSX } from 'react';

import { ActionButton, BottomSheet, ButtonRow, Notice, StateMessage } from '../common';

export interface BackgroundSharingSheetProps {
  isVisible: boolean;
  onAnswer: (isEnabled: boolean) => void;
}

export function BackgroundSharingSheet({
  isVisible,
  onAnswer,
}: BackgroundSharingSheetProps): JSX.Element {
  return (
    <BottomSheet
      isVisible={isVisible}
      footer={
        <ButtonRow>
          <ActionButton label="Not now" variant="secondary" onPress={() => onAnswer(false)} />
          <ActionButton label="Share with screen off" onPress={() => onAnswer(true)} />
        </ButtonRow>
      }
    >
      <StateMessage
        icon="radio-outline"
        title="Share with screen off?"
        message="Squadgrid can use your location in the background. Otherwise your team loses you a minute after you lock your phone."
      />
      <Notice
        icon="battery-half"
        message="Uses more battery. Stops when you leave, the operation ends or you close the app. You can change this in Settings."
      />
    </BottomSheet>
  );
}
