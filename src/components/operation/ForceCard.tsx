/** A force's name in its color, above one row per unit. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Force } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { AppText, Card } from '../common';

export interface ForceCardProps {
  force: Pick<Force, 'name' | 'color'>;
  summary?: string;
  children: ReactNode;
}

export function ForceCard({ force, summary, children }: ForceCardProps): JSX.Element {
  return (
    <Card role="group" aria-label={force.name} stripeColor={force.color} hasDividers>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" color={force.color} style={styles.name}>
          {force.name}
        </AppText>
        {summary !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {summary}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
});
