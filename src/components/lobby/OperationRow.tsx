/** One operation in the Lobby; a screen reader gets it as a single button. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../core/text';
import { formatAge } from '../../core/time';
import type { OperationSummary } from '../../services/api/schema.generated';
import { colors, radius, spacing } from '../../styles';
import { AppText, Badge, Card, Icon, Touchable, type IconName } from '../common';

function describeOperation(operation: OperationSummary, age: string): string {
  const { name, activeCount, commanderCallsign, isCommander } = operation;
  const players = formatCount(activeCount, 'player');
  const description = `${name}, ${players}, commander ${commanderCallsign}, created ${age}`;
  return isCommander ? `${description}, yours` : description;
}

function Detail({ icon, text }: { icon: IconName; text: string }): JSX.Element {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.wrappingText}>
        {text}
      </AppText>
    </View>
  );
}

export interface OperationRowProps {
  operation: OperationSummary;
  /** Epoch milliseconds on the server's clock. */
  serverNow: number;
  isDisabled: boolean;
  onSelect: (operationId: string) => void;
}

export function OperationRow({
  operation,
  serverNow,
  isDisabled,
  onSelect,
}: OperationRowProps): JSX.Element {
  const age = formatAge(operation.createdAt, serverNow);
  return (
    <Touchable
      aria-label={describeOperation(operation, age)}
      disabled={isDisabled}
      onPress={() => onSelect(operation.id)}
    >
      <Card
        stripeColor={operation.isCommander ? colors.action : colors.primary}
        style={styles.card}
      >
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="cardTitle" style={styles.wrappingText}>
              {operation.name}
            </AppText>
            {operation.isCommander && <Badge label="YOURS" tone="action" />}
          </View>
          <View style={styles.detailLine}>
            <Detail icon="star" text={operation.commanderCallsign} />
            <Detail icon="time-outline" text={age} />
          </View>
        </View>
        <View style={styles.playerCount}>
          <Icon name="people" size={18} />
          <AppText variant="heading" color={colors.primary}>
            {operation.activeCount}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color={colors.textSecondary} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingText: { flexShrink: 1, minWidth: 0 },
  playerCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.tint,
  },
});
