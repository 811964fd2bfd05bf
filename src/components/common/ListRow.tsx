/** A row of a `Card`. With `onPress` it is a button and ends in a chevron unless `trailing` is set. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Set on a row that shows and hides the rows below it. */
  isExpanded?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  leading,
  trailing,
  isExpanded,
  onPress,
}: ListRowProps): JSX.Element {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      {content}
      {!trailing && <Icon name="chevron-forward" size={20} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
