/** A button with the height of a tool's row. A narrow screen has no room for its icon. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing, touchTarget } from '../../styles';
import { ActionButton, type ActionButtonProps } from '../common';

export function ToolButton({ icon, ...buttonProps }: ActionButtonProps): JSX.Element {
  const isNarrow = useIsNarrowScreen();
  return (
    <ActionButton
      variant="secondary"
      icon={isNarrow ? undefined : icon}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget.standard, paddingHorizontal: spacing.xs },
});
