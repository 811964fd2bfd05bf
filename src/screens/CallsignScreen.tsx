/** The first launch: introduces the app and asks for a callsign. */

import type { JSX } from 'react';

import { BrandLayout } from '../components/brand';
import { ActionButton } from '../components/common';
import { CallsignField } from '../components/profile';
import { useCallsignForm } from '../hooks/useCallsignForm';

export interface CallsignScreenProps {
  onSave: (callsign: string) => void;
}

export function CallsignScreen({ onSave }: CallsignScreenProps): JSX.Element {
  const form = useCallsignForm('', onSave);
  return (
    <BrandLayout title="Choose your callsign">
      <CallsignField form={form} />
      <ActionButton label="Save" onPress={form.submitForm} />
    </BrandLayout>
  );
}
