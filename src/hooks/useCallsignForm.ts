/** The one-field form shared by the first-launch and Settings callsign screens. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';

import { callsignSchema } from '../core/operation';

const callsignFormSchema = z.object({ callsign: callsignSchema });

export interface CallsignForm {
  control: Control<z.infer<typeof callsignFormSchema>>;
  isDirty: boolean;
  submitForm: () => void;
}

/** `onSave` receives the normalized callsign, and only a valid one. */
export function useCallsignForm(
  initialCallsign: string,
  onSave: (callsign: string) => void
): CallsignForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callsignFormSchema),
    defaultValues: { callsign: initialCallsign },
  });
  const { isDirty } = useFormState({ control });
  const submitForm = (): void => void handleSubmit(({ callsign }) => onSave(callsign))();
  return { control, isDirty, submitForm };
}
