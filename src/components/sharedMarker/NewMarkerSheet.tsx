/** Chooses what to mark at a position for the own force. */

import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { calculateDistanceMeters, formatDistance, formatMgrs, type Position } from '../../core/geo';
import {
  MAX_NOTE_LENGTH,
  sharedMarkerFormSchema,
  type SharedMarkerFormValues,
} from '../../core/sharedMarker';
import { colors, spacing } from '../../styles';
import { ActionButton, AppText, BottomSheet, ButtonRow } from '../common';
import { FormField } from '../form';
import { KindPicker } from './KindPicker';

export interface NewMarkerSheetProps {
  forceName: string;
  position: Position;
  ownPosition: Position | null;
  isSharing: boolean;
  onShare: (values: SharedMarkerFormValues) => void;
  onCancel: () => void;
}

export function NewMarkerSheet({
  forceName,
  position,
  ownPosition,
  isSharing,
  onShare,
  onCancel,
}: NewMarkerSheetProps): JSX.Element {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sharedMarkerFormSchema),
    defaultValues: { kind: 'enemy' as SharedMarkerFormValues['kind'], note: '' },
    mode: 'onChange',
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const hasNote = useWatch({ control, name: 'note' }) !== '';

  const submitForm = (): void => {
    if (!isSharing) void handleSubmit((values) => onShare(values))();
  };

  return (
    <BottomSheet
      isVisible
      title={`Mark for ${forceName}`}
      onDismiss={hasNote ? Keyboard.dismiss : onCancel}
      footer={
        <ButtonRow>
          <ActionButton
            label={isSharing ? 'Hide' : 'Cancel'}
            variant="secondary"
            onPress={onCancel}
          />
          <ActionButton label="Share marker" isBusy={isSharing} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <View style={styles.position}>
        <AppText variant="coordinates" color={colors.textSecondary}>
          {formatMgrs(position)}
        </AppText>
        {ownPosition && (
          <AppText variant="bodyStrong" color={colors.textSecondary}>
            {formatDistance(calculateDistanceMeters(ownPosition, position))}
          </AppText>
        )}
      </View>
      <KindPicker selectedKind={kind} onSelect={setKind} />
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        hint={
          kind === 'enemy'
            ? 'Enemy markers disappear after 5 minutes.'
            : 'Stays until someone in your force deletes it.'
        }
        counterLimit={MAX_NOTE_LENGTH}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
