/** The expanded part of a banner: a message with buttons below it, or beside it in landscape. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing } from '../../styles';
import { ButtonRow } from '../common';
import { PanelText } from '../field';

export interface BannerDetailsProps {
  message: string;
  children: ReactNode;
}

export function BannerDetails({ message, children }: BannerDetailsProps): JSX.Element {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <PanelText variant="caption" style={isLandscape ? styles.rowMessage : styles.columnMessage}>
        {message}
      </PanelText>
      {isLandscape ? (
        <View style={styles.rowButtons}>{children}</View>
      ) : (
        <ButtonRow>{children}</ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  columnMessage: { paddingHorizontal: spacing.xs },
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  rowMessage: { flexGrow: 1, flexBasis: 100 },
  rowButtons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
