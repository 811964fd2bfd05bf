/** One operation in the Lobby; a screen reader gets it as a single button. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../core/text';
import { formatAge, formatGameDay } from '../../core/time';
import type { OperationSummary } from '../../services/api/schema.generated';
import { colors, radius, spacing } from '../../styles';
import { AppText, Badge, Card, Icon, Touchable, type IconName } from '../common';

function describeOperation(
  operation: OperationSummary,
  age: string,
  gameDay: string | null
): string {
  const { name, activeCount, commanderCallsign, isCommander } = operation;
  const parts = [
    name,
    formatCount(activeCount, 'player'),
    `commander ${commanderCallsign}`,
    `created ${age}`,
    gameDay && `game day ${gameDay}`,
    isCommander && 'yours',
  ];
  return parts.filter(Boolean).join(', ');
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
  nowMs: number;
  isDisabled: boolean;
  onSelect: (operationId: string) => void;
}

export function OperationRow({
  operation,
  nowMs,
  isDisabled,
  onSelect,
}: OperationRowProps): JSX.Element {
  const age = formatAge(operation.createdAt, nowMs);
  const gameDay = operation.gameDay && formatGameDay(operation.gameDay.date, nowMs);
  return (
    <Touchable
      aria-label={describeOperation(operation, age, gameDay)}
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
            {gameDay && <Badge label={gameDay} icon="calendar-outline" tone="success" />}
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
