import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { ActionButton, type ActionButtonProps } from '../common';

/** Narrow enough for three in a row on a 320-point screen. */
export function BannerButton(props: ActionButtonProps): JSX.Element {
  return <ActionButton variant="secondary" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs, borderWidth: 0 },
});
