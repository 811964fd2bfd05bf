/** Changes the callsign from Settings. */

import { useEffect, type JSX } from 'react';

import { ActionButton, Notice, ScreenLayout } from '../components/common';
import { CallsignField } from '../components/profile';
import { useCallsignForm } from '../hooks/useCallsignForm';

export interface EditCallsignScreenProps {
  callsign: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (callsign: string) => void;
  onBack: () => void;
}

export function EditCallsignScreen({
  callsign,
  onDirtyChange,
  onSave,
  onBack,
}: EditCallsignScreenProps): JSX.Element {
  const form = useCallsignForm(callsign, onSave);

  useEffect(() => {
    onDirtyChange(form.isDirty);
  }, [form.isDirty, onDirtyChange]);

  return (
    <ScreenLayout
      title="Change Callsign"
      footer={<ActionButton label="Save" onPress={form.submitForm} />}
      onBack={onBack}
    >
      <CallsignField form={form} autoFocus />
      <Notice
        icon="information-circle-outline"
        message="A new callsign is used from the next time you join an operation."
      />
    </ScreenLayout>
  );
}
