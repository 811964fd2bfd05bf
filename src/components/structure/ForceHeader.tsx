/** The first row of a force's card in the editor. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForceDetails, ForceDraft } from '../../core/operation';
import { colors, radius, spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { DeleteButton } from './DeleteButton';
import { ForceSheet } from './ForceSheet';

export interface ForceHeaderProps {
  force: ForceDraft;
  otherForces: readonly ForceDraft[];
  canDelete: boolean;
  onChange: (details: ForceDetails) => void;
  onDelete: () => void;
}

export function ForceHeader({
  force,
  otherForces,
  canDelete,
  onChange,
  onDelete,
}: ForceHeaderProps): JSX.Element {
  const [isEditing, setIsEditing] = useState(false);

  function handleSubmit(details: ForceDetails): void {
    setIsEditing(false);
    onChange(details);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${force.name}`}
        style={[styles.row, styles.editControl]}
        onPress={() => setIsEditing(true)}
      >
        <AppText variant="cardTitle" color={force.color} style={styles.name}>
          {force.name}
        </AppText>
        <View style={[styles.swatch, { backgroundColor: force.color }]} />
        <Icon name="create-outline" size={24} color={colors.textSecondary} />
      </Touchable>
      <DeleteButton
        icon="trash-outline"
        itemName={force.name}
        warning={force.units.length > 0 ? 'Its units will be deleted too.' : undefined}
        isDisabled={!canDelete}
        onDelete={onDelete}
      />
      {isEditing && (
        <ForceSheet
          force={force}
          otherForces={otherForces}
          onSubmit={handleSubmit}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  editControl: { flex: 1, gap: spacing.lg, padding: spacing.md, paddingRight: spacing.xs },
  name: { flex: 1 },
  swatch: { width: 22, height: 22, borderRadius: radius.round },
});
