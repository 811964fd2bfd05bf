/** Returns the camera to the user; once it is there, offers the whole field instead. */

import type { JSX } from 'react';

import { colors } from '../../styles';
import { IconButton } from '../common';

export interface CameraButtonProps {
  isFollowing: boolean;
  onRecenter: () => void;
  /** Undefined when the extent of the field is unknown. */
  onShowField?: () => void;
}

export function CameraButton({
  isFollowing,
  onRecenter,
  onShowField,
}: CameraButtonProps): JSX.Element {
  if (isFollowing && onShowField) {
    return (
      <IconButton icon="scan" label="Show whole field" variant="floating" onPress={onShowField} />
    );
  }
  return (
    <IconButton
      icon="locate"
      label="Recenter"
      variant="floating"
      color={isFollowing ? colors.successOnDark : undefined}
      onPress={onRecenter}
    />
  );
}
