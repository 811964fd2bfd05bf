/** The Join screen once its operation has loaded. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';

import { getRequiredForceId, passwordEntrySchema } from '../../core/operation';
import { formatCount } from '../../core/text';
import type { Operation } from '../../services/api/schema.generated';
import { spacing } from '../../styles';
import { ActionButton, Notice, ScreenLayout } from '../common';
import { FormField, PickerField } from '../form';
import { AdmissionNotice } from './AdmissionNotice';
import { ForcePicker } from './ForcePicker';

export interface JoinFormValues {
  unitId: string;
  /** Undefined for the commander and for an invited player. */
  password?: string;
}

export interface JoinFormProps {
  operation: Operation;
  /** True for the commander's unit pick, the last step of creating the operation. */
  isNewOperation: boolean;
  /** Set if an invite replaces the password. */
  invitedForceId?: string;
  isJoining: boolean;
  /** The server's reason for rejecting the last password. */
  passwordError?: string;
  /** Seconds until the next attempt is allowed; zero without a lockout. */
  lockoutSeconds: number;
  onChangePassword: () => void;
  onJoin: (values: JoinFormValues) => void;
  onBack: () => void;
}

/** Falls back to the first item before a selection, and when the selected item no longer exists. */
function getSelectedItem<Item extends { id: string }>(
  items: Item[],
  selectedId: string | null
): Item {
  const item = items.find(({ id }) => id === selectedId) ?? items[0];
  if (!item) {
    throw new Error('items must not be empty');
  }
  return item;
}

export function JoinForm({
  operation,
  isNewOperation,
  invitedForceId,
  isJoining,
  passwordError,
  lockoutSeconds,
  onChangePassword,
  onJoin,
  onBack,
}: JoinFormProps): JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const passwordOffsetRef = useRef(0);
  const [selectedForceId, setSelectedForceId] = useState(operation.ownForceId);
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordEntrySchema),
    defaultValues: { password: '' },
  });
  const requiredForceId = getRequiredForceId(operation, invitedForceId);
  const force = getSelectedItem(operation.forces, requiredForceId ?? selectedForceId);
  const unit = getSelectedItem(force.units, selectedUnitId);
  const isInvited = invitedForceId !== undefined;
  const isPasswordRequired = !operation.isCommander && !isInvited;
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    if (passwordError === undefined) return;
    // The footer or the keyboard can cover the password field and its error.
    scrollRef.current?.scrollTo({ y: passwordOffsetRef.current - spacing.sm, animated: false });
  }, [passwordError]);

  function submitForm(): void {
    if (isJoining || isLockedOut) return;
    if (isPasswordRequired) {
      void handleSubmit(({ password }) => onJoin({ unitId: unit.id, password }))();
    } else {
      onJoin({ unitId: unit.id });
    }
  }

  return (
    <ScreenLayout
      title={operation.name}
      subtitle={
        isNewOperation
          ? 'Step 3 of 3'
          : `Commander ${operation.commanderCallsign} · ${formatCount(operation.activeCount, 'player')}`
      }
      scrollRef={scrollRef}
      footer={
        <>
          {isLockedOut && (
            <Notice
              icon="lock-closed"
              tone="warning"
              message={`Joining is locked. Try again in ${lockoutSeconds} s.`}
            />
          )}
          <ActionButton
            label="Join"
            isBusy={isJoining}
            isDisabled={isLockedOut}
            onPress={submitForm}
          />
        </>
      }
      onBack={onBack}
    >
      <AdmissionNotice
        operation={operation}
        isNewOperation={isNewOperation}
        isInvited={isInvited}
      />
      <ForcePicker
        forces={requiredForceId === null ? operation.forces : [force]}
        selectedForceId={force.id}
        onSelect={({ id }) => setSelectedForceId(id)}
      />
      <PickerField
        label="Unit"
        options={force.units.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={unit.id}
        onSelect={setSelectedUnitId}
      />
      {isPasswordRequired && (
        <View
          onLayout={({ nativeEvent }) => {
            passwordOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <FormField
            control={control}
            name="password"
            label="Operation password"
            hint="Ask the commander or your organiser."
            error={passwordError}
            isPassword
            editable={!isLockedOut}
            returnKeyType="go"
            onChangeText={onChangePassword}
            onSubmitEditing={submitForm}
          />
        </View>
      )}
      <Notice
        icon="eye-outline"
        message={
          unit.salt === null
            ? 'Only your force and marshals will see your position.'
            : "Your force, marshals and anyone with your unit's password will see your position."
        }
      />
    </ScreenLayout>
  );
}
