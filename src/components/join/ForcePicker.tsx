/** The operation's forces as radio cards, two in a row. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../core/text';
import type { Force } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { AppText, Card, Icon, Section, Touchable } from '../common';

export interface ForcePickerProps {
  forces: readonly Force[];
  selectedForceId: string;
  onSelect: (force: Force) => void;
}

export function ForcePicker({ forces, selectedForceId, onSelect }: ForcePickerProps): JSX.Element {
  return (
    <Section label="Force">
      <View role="radiogroup" aria-label="Force" style={styles.options}>
        {forces.map((force) => (
          <ForceOption
            key={force.id}
            force={force}
            isSelected={force.id === selectedForceId}
            onPress={() => onSelect(force)}
          />
        ))}
      </View>
    </Section>
  );
}

interface ForceOptionProps {
  force: Force;
  isSelected: boolean;
  onPress: () => void;
}

function ForceOption({ force, isSelected, onPress }: ForceOptionProps): JSX.Element {
  const activeCount = force.units.reduce((total, unit) => total + unit.activeCount, 0);
  const summary = `${formatCount(force.units.length, 'unit')} · ${formatCount(activeCount, 'player')}`;
  const titleColor = isSelected ? colors.textOnDark : force.color;
  const detailColor = isSelected ? colors.textOnDark : colors.textSecondary;
  return (
    <Touchable
      role="radio"
      aria-label={force.name}
      accessibilityHint={summary}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Card
        stripeColor={force.color}
        style={[styles.card, isSelected && { backgroundColor: force.color }]}
      >
        <View style={styles.icons}>
          <Icon name="shield-half" size={26} color={titleColor} />
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={detailColor}
          />
        </View>
        <AppText variant="cardTitle" color={titleColor}>
          {force.name}
        </AppText>
        <AppText variant="caption" color={detailColor}>
          {summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.sm },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.md },
});
