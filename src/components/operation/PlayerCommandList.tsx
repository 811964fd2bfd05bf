/** What the commander can do to one player. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import type { Command } from '../../hooks/useCommand';
import { colors } from '../../styles';
import { Card, Icon, ListRow, SwitchRow } from '../common';

export interface PlayerCommandListProps {
  isMarshal: boolean;
  isRemovable: boolean;
  marshalCommand: Command<boolean>;
  onMove: () => void;
  onRemove: () => void;
}

export function PlayerCommandList({
  isMarshal,
  isRemovable,
  marshalCommand,
  onMove,
  onRemove,
}: PlayerCommandListProps): JSX.Element {
  return (
    <Card hasDividers style={styles.card}>
      <ListRow
        title="Move to another unit"
        leading={<Icon name="swap-horizontal" />}
        onPress={onMove}
      />
      <SwitchRow
        title="Marshal"
        description="Sees every force."
        leading={<Icon name="shield-checkmark-outline" />}
        value={marshalCommand.pendingInput ?? isMarshal}
        isDisabled={marshalCommand.isPending}
        onValueChange={marshalCommand.send}
      />
      {isRemovable && (
        <ListRow
          title="Remove player"
          leading={<Icon name="person-remove-outline" color={colors.danger} />}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.divider },
});
