/** The panel of an operation without an overlay. */

import type { JSX } from 'react';

import { ActionButton, StateMessage } from '../common';
import { ControlPanel } from './ControlPanel';

export interface NoImagePanelProps {
  isPicking: boolean;
  onChooseImage: () => void;
}

export function NoImagePanel({ isPicking, onChooseImage }: NoImagePanelProps): JSX.Element {
  return (
    <ControlPanel
      buttons={
        <ActionButton
          label="Choose image"
          icon="image-outline"
          isBusy={isPicking}
          onPress={onChooseImage}
        />
      }
    >
      <StateMessage
        icon="layers-outline"
        title="Add your field map"
        message="Move the crosshair to your field, then choose a JPEG or PNG to lay over it."
      />
    </ControlPanel>
  );
}
