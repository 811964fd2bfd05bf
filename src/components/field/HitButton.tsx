/** Marks the user as hit, or as back in play. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import type { Command } from '../../hooks/useCommand';
import { colors } from '../../styles';
import { IconButton } from '../common';

export interface HitButtonProps {
  isHit: boolean;
  command: Command<boolean>;
}

export function HitButton({ isHit, command }: HitButtonProps): JSX.Element {
  const isShownAsHit = command.pendingInput ?? isHit;
  return (
    <IconButton
      icon={isShownAsHit ? 'skull' : 'skull-outline'}
      label={isHit ? "I'm back in play" : "I'm hit"}
      variant="floating"
      color={isShownAsHit ? colors.navy : undefined}
      aria-busy={command.isPending}
      disabled={command.isPending}
      style={isShownAsHit && styles.hit}
      onPress={() => command.send(!isHit)}
    />
  );
}

const styles = StyleSheet.create({
  hit: { backgroundColor: colors.target },
});
