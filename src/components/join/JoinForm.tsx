/** The Join screen once its operation has loaded. The commander is asked for no password. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { passwordEntrySchema } from '../../core/operation';
import { formatCount } from '../../core/text';
import type { Operation } from '../../services/api/schema.generated';
import { ActionButton, Notice, ScreenLayout } from '../common';
import { FormField, PickerField } from '../form';
import { ForcePicker } from './ForcePicker';

export interface JoinFormValues {
  unitId: string;
  /** Undefined for the commander. */
  password?: string;
}

export interface JoinFormProps {
  operation: Operation;
  /** True for the commander's unit pick, the last step of creating the operation. */
  isNewOperation: boolean;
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
  isJoining,
  passwordError,
  lockoutSeconds,
  onChangePassword,
  onJoin,
  onBack,
}: JoinFormProps): JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const [selectedForceId, setSelectedForceId] = useState<string | null>(null);
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordEntrySchema),
    defaultValues: { password: '' },
  });
  const force = getSelectedItem(operation.forces, selectedForceId);
  const unit = getSelectedItem(force.units, selectedUnitId);
  const isPasswordRequired = !operation.isCommander;
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    // On a small screen the password field can be below the visible area.
    if (passwordError !== undefined) scrollRef.current?.scrollToEnd({ animated: false });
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
      {isNewOperation && (
        <Notice
          icon="checkmark-circle"
          tone="success"
          message="Your operation is in the lobby. Now pick the unit you play in."
        />
      )}
      {operation.isCommander && !isNewOperation && (
        <Notice
          icon="star"
          tone="action"
          message="You command this operation, so you need no password."
        />
      )}
      <ForcePicker
        forces={operation.forces}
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
      )}
      <Notice
        icon="eye-outline"
        message={
          unit.salt === null
            ? 'Only your force will see your position.'
            : "Your force and anyone with your unit's password will see your position."
        }
      />
    </ScreenLayout>
  );
}
