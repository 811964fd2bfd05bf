/** A group of controls that is disabled as a whole, for example while its values are saved. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, spacing } from '../../styles';

export interface FieldsetProps {
  isDisabled: boolean;
  gap?: number;
  children: ReactNode;
}

export function Fieldset({ isDisabled, gap = spacing.lg, children }: FieldsetProps): JSX.Element {
  return (
    <View
      aria-disabled={isDisabled}
      // A screen reader activates controls regardless of `pointerEvents`.
      aria-hidden={isDisabled}
      // Unflattening would move the children to a new native parent.
      collapsable={false}
      style={[{ gap }, isDisabled && styles.disabled]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled, pointerEvents: 'none' },
});
