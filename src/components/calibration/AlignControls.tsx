/** The two ways to place the overlay without typing, and the opacity for checking the result. */

import type { JSX } from 'react';

import { ButtonRow } from '../common';
import { OpacityRow } from './OpacityRow';
import { ToolButton } from './ToolButton';

export interface AlignControlsProps {
  opacity: number;
  /** False until the image is on the device. */
  canMatch: boolean;
  onStartMatch: () => void;
  onCenterOnMap: () => void;
  onChangeOpacity: (opacity: number) => void;
}

export function AlignControls({
  opacity,
  canMatch,
  onStartMatch,
  onCenterOnMap,
  onChangeOpacity,
}: AlignControlsProps): JSX.Element {
  return (
    <>
      <ButtonRow>
        <ToolButton
          label="Match 2 points"
          icon="git-compare-outline"
          variant="raised"
          isDisabled={!canMatch}
          onPress={onStartMatch}
        />
        <ToolButton label="Center on map" icon="locate-outline" onPress={onCenterOnMap} />
      </ButtonRow>
      <OpacityRow opacity={opacity} onChange={onChangeOpacity} />
    </>
  );
}
