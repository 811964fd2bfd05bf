/** A locked unit that opens into its password form. A lockout applies to this unit alone. */

import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { passwordEntrySchema } from '../../core/operation';
import { usePasswordRejection } from '../../hooks/usePasswordRejection';
import { spacing } from '../../styles';
import { ActionButton, Badge, ListRow, Notice } from '../common';
import { FormField } from '../form';

export interface LockedUnitRowProps {
  name: string;
  isOpen: boolean;
  onToggle: () => void;
  /** Rejects with the request's error. */
  onUnlock: (password: string) => Promise<unknown>;
  /** Receives the errors that are not about the password. */
  onFailure: (error: unknown, retry: () => void) => void;
}

export function LockedUnitRow({
  name,
  isOpen,
  onToggle,
  onUnlock,
  onFailure,
}: LockedUnitRowProps): JSX.Element {
  const { passwordError, lockoutSeconds, recordRejection, clearRejection } = usePasswordRejection();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordEntrySchema),
    defaultValues: { password: '' },
  });
  const { isSubmitting } = useFormState({ control });
  const isLockedOut = lockoutSeconds > 0;

  const submitForm = (): void => {
    if (isSubmitting || isLockedOut) return;
    clearRejection();
    void handleSubmit(({ password }) =>
      onUnlock(password).catch((error: unknown) => {
        if (!recordRejection(error)) onFailure(error, submitForm);
      })
    )();
  };

  return (
    <View>
      <ListRow
        title={name}
        trailing={<Badge icon="lock-closed" label="Locked" />}
        isExpanded={isOpen}
        onPress={onToggle}
      />
      {isOpen && (
        <View style={styles.form}>
          <View style={styles.entryRow}>
            <View style={styles.field}>
              <FormField
                control={control}
                name="password"
                label="Unit password"
                placeholder="Password"
                isLabelHidden
                isPassword
                autoFocus
                error={passwordError}
                editable={!isLockedOut}
                returnKeyType="go"
                onChangeText={clearRejection}
                onSubmitEditing={submitForm}
              />
            </View>
            <ActionButton
              label="Unlock"
              aria-label={`Unlock ${name}`}
              isBusy={isSubmitting}
              isDisabled={isLockedOut}
              onPress={submitForm}
            />
          </View>
          {isLockedOut && (
            <Notice
              icon="time-outline"
              tone="warning"
              message={`Try again in ${lockoutSeconds} s.`}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  entryRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
