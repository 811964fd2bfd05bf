/** A force's name in its color, as the first row of its card. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Force } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { AppText } from '../common';

export interface ForceHeadingProps {
  force: Pick<Force, 'name' | 'color'>;
  summary?: string;
}

export function ForceHeading({ force, summary }: ForceHeadingProps): JSX.Element {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="cardTitle" color={force.color} style={styles.name}>
        {force.name}
      </AppText>
      {summary !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
});
