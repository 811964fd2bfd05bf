/** A button on a banner. Three fit in a row on a 320-point screen. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles';
import { ActionButton, type ActionButtonProps } from '../common';

export function BannerButton(props: ActionButtonProps): JSX.Element {
  const paddingHorizontal = useIsNarrowScreen() ? spacing.xs : spacing.md;
  return (
    <ActionButton variant="secondary" style={[styles.button, { paddingHorizontal }]} {...props} />
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: 0 },
});
