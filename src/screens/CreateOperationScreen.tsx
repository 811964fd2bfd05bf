/** The first step of creating an operation: its name, password and game day. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type JSX } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { ActionButton, Icon, ScreenLayout } from '../components/common';
import { FormField, GameDayField } from '../components/form';
import {
  normalizePassword,
  OPERATION_NAME_LENGTH,
  operationDetailsSchema,
  PASSWORD_LENGTH,
  passwordSchema,
  type OperationDetails,
} from '../core/operation';
import { colors } from '../styles';

export interface CreateOperationScreenProps {
  nowMs: number;
  onDirtyChange: (isDirty: boolean) => void;
  onNext: (details: OperationDetails) => void;
  onBack: () => void;
}

export function CreateOperationScreen({
  nowMs,
  onDirtyChange,
  onNext,
  onBack,
}: CreateOperationScreenProps): JSX.Element {
  const { control, handleSubmit, setFocus, trigger } = useForm({
    resolver: zodResolver(operationDetailsSchema),
    defaultValues: { name: '', password: '', repeatedPassword: '', gameDay: null },
    mode: 'onTouched',
  });
  const { value: gameDay, onChange: setGameDay } = useController({
    control,
    name: 'gameDay',
  }).field;
  const { isDirty } = useFormState({ control });
  const [password, repeatedPassword] = useWatch({
    control,
    name: ['password', 'repeatedPassword'],
  });
  const isPasswordConfirmed =
    passwordSchema.safeParse(password).data === normalizePassword(repeatedPassword);
  const submitForm = (): void => void handleSubmit((details) => onNext(details))();

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  function handleChangePassword(): void {
    if (repeatedPassword !== '') void trigger('repeatedPassword');
  }

  return (
    <ScreenLayout
      title="Create Operation"
      subtitle="Step 1 of 3"
      footer={<ActionButton label="Next: forces and units" onPress={submitForm} />}
      onBack={onBack}
    >
      <FormField
        control={control}
        name="name"
        label="Operation name"
        hint="Shown to everyone in the lobby."
        counterLimit={OPERATION_NAME_LENGTH.max}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Operation password"
        hint={`Players enter it to join. ${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters.`}
        isPassword
        returnKeyType="next"
        onChangeText={handleChangePassword}
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormField
        control={control}
        name="repeatedPassword"
        label="Repeat password"
        isPassword
        trailing={isPasswordConfirmed && <Icon name="checkmark-circle" color={colors.success} />}
        // Return only closes the keyboard, which covers the game day.
        returnKeyType="done"
      />
      <GameDayField value={gameDay} nowMs={nowMs} onChange={setGameDay} />
    </ScreenLayout>
  );
}
