/** Composes an announcement. A preset only fills the field, so one stray tap cannot stop a game. */

import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { ANNOUNCEMENT_LENGTH, announcementSchema } from '../../core/announcement';
import { ActionButton, BottomSheet, ButtonRow, FieldError } from '../common';
import { FormField } from '../form';

const PRESETS = [
  { label: 'Cease fire', icon: 'hand-left', variant: 'dangerOutline' },
  { label: 'Game on', icon: 'play', variant: 'secondary' },
] as const;

export interface AnnouncementSheetProps {
  /** The draft is kept while the sheet is hidden. */
  isVisible: boolean;
  isSending: boolean;
  sendError?: string;
  onSend: (message: string) => void;
  onClose: () => void;
}

export function AnnouncementSheet({
  isVisible,
  isSending,
  sendError,
  onSend,
  onClose,
}: AnnouncementSheetProps): JSX.Element {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { message: '' },
  });
  const submitForm = (): void => void handleSubmit(({ message }) => onSend(message))();

  return (
    // It stays open while sending, so the sender cannot miss a failure.
    <BottomSheet
      isVisible={isVisible}
      title="Announce to everyone"
      footer={
        <>
          {sendError !== undefined && <FieldError message={sendError} />}
          <ButtonRow>
            <ActionButton
              label="Close"
              variant="secondary"
              isDisabled={isSending}
              onPress={onClose}
            />
            <ActionButton
              label="Send"
              icon="megaphone-outline"
              isBusy={isSending}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
      onDismiss={isSending ? undefined : onClose}
    >
      <ButtonRow>
        {PRESETS.map((preset) => (
          <ActionButton
            key={preset.label}
            {...preset}
            isDisabled={isSending}
            onPress={() => setValue('message', preset.label, { shouldValidate: true })}
          />
        ))}
      </ButtonRow>
      <FormField
        control={control}
        name="message"
        label="Message"
        placeholder="For example, Lunch at 13:00"
        hint="Reaches only phones that have signal, with the app open or sharing."
        counterLimit={ANNOUNCEMENT_LENGTH.max}
        multiline
        readOnly={isSending}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
