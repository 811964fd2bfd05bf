/** One unit in the editor. Its name and its password status open the same sheet. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasUnitPassword, type UnitDraft } from '../../core/operation';
import { formatCount } from '../../core/text';
import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Badge, Icon, Touchable } from '../common';
import { DeleteButton } from './DeleteButton';
import { UnitSheet, type UnitFieldName } from './UnitSheet';

export interface UnitRowProps {
  unit: UnitDraft;
  otherUnits: readonly UnitDraft[];
  forceName: string;
  playerCount: number;
  onChange: (unit: UnitDraft) => void;
  onDelete: () => void;
}

export function UnitRow({
  unit,
  otherUnits,
  forceName,
  playerCount,
  onChange,
  onDelete,
}: UnitRowProps): JSX.Element {
  const [editedField, setEditedField] = useState<UnitFieldName | null>(null);
  const qualifiedName = `${unit.name} in ${forceName}`;
  const hasPassword = hasUnitPassword(unit);

  function handleSubmit(changes: UnitDraft): void {
    setEditedField(null);
    onChange(changes);
  }

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <Touchable
          aria-label={`Rename ${qualifiedName}`}
          style={styles.name}
          onPress={() => setEditedField('name')}
        >
          <AppText>{unit.name}</AppText>
          {playerCount > 0 && (
            <AppText variant="caption" color={colors.textSecondary}>
              {formatCount(playerCount, 'player')}
            </AppText>
          )}
        </Touchable>
        <Touchable
          aria-label={`${hasPassword ? 'Password set' : 'Add password'} for ${qualifiedName}`}
          style={styles.password}
          onPress={() => setEditedField('password')}
        >
          {hasPassword ? (
            <Badge icon="key" label="Password set" />
          ) : (
            <>
              <Icon name="key-outline" size={14} color={colors.textSecondary} />
              <AppText variant="captionStrong" color={colors.textSecondary}>
                Add password
              </AppText>
            </>
          )}
        </Touchable>
      </View>
      <DeleteButton
        icon="close"
        itemName={qualifiedName}
        warning={hasPassword ? 'Its password will be deleted too.' : undefined}
        isDisabled={playerCount > 0}
        onDelete={onDelete}
      />
      {editedField && (
        <UnitSheet
          unit={unit}
          otherUnits={otherUnits}
          focusedField={editedField}
          onSubmit={handleSubmit}
          onCancel={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingVertical: 2 },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, minHeight: touchTarget.standard, justifyContent: 'center' },
  password: { minHeight: touchTarget.standard, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
