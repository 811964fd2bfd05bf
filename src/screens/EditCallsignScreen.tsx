/** Changes the callsign from Settings. */

import { useEffect, type JSX } from 'react';

import { ActionButton, Notice, ScreenLayout } from '../components/common';
import { CallsignField } from '../components/profile';
import { useCallsignForm } from '../hooks/useCallsignForm';

export interface EditCallsignScreenProps {
  callsign: string;
  /** How the current operation shows the player; undefined outside an operation. */
  displayCallsign?: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (callsign: string) => void;
  onBack: () => void;
}

export function EditCallsignScreen({
  callsign,
  displayCallsign,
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
      {displayCallsign !== undefined && (
        <Notice
          icon="information-circle-outline"
          message={`You stay ${displayCallsign} in this operation. To use a new callsign here, leave and join again.`}
        />
      )}
    </ScreenLayout>
  );
}
