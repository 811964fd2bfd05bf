/** A unit and its active count. It is a button if the user may see any of its players. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { Badge, Icon, ListRow } from '../common';

const CHEVRON_SIZE = 20;

export interface UnitRowProps {
  unit: Unit;
  forceName: string;
  isExpandable: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function UnitRow({
  unit,
  forceName,
  isExpandable,
  isExpanded,
  onToggle,
}: UnitRowProps): JSX.Element {
  return (
    <View role="group" aria-label={`${forceName} / ${unit.name}`}>
      <ListRow
        title={unit.name}
        trailing={
          <>
            <Badge label={`${unit.activeCount} active`} />
            <View style={styles.chevron}>
              {isExpandable && (
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={CHEVRON_SIZE}
                  color={colors.textSecondary}
                />
              )}
            </View>
          </>
        }
        isExpanded={isExpanded}
        onPress={isExpandable ? onToggle : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { width: CHEVRON_SIZE },
});
