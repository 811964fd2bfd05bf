/** Zooms with one finger, because pinching is unreliable in gloves. */

import type { JSX } from 'react';

import { IconButton } from '../common';

export interface ZoomButtonsProps {
  /** Receives 1 to double the scale and -1 to halve it. */
  onZoom: (levelCount: number) => void;
}

export function ZoomButtons({ onZoom }: ZoomButtonsProps): JSX.Element {
  return (
    <>
      <IconButton icon="add" label="Zoom in" variant="floating" onPress={() => onZoom(1)} />
      <IconButton icon="remove" label="Zoom out" variant="floating" onPress={() => onZoom(-1)} />
    </>
  );
}
