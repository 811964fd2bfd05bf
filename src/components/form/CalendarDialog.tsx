/** Asks for a date while it is mounted: in Android's own dialog, or on iOS in a sheet. */

import { useState, type JSX } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../state/ServicesContext';
import { colors } from '../../styles';
import { FormSheet } from './FormSheet';

export interface CalendarDialogProps {
  title: string;
  initialDate: Date;
  minimumDate: Date;
  maximumDate: Date;
  onSelect: (date: Date) => void;
  onCancel: () => void;
}

export function CalendarDialog({
  title,
  initialDate,
  onSelect,
  onCancel,
  ...limits
}: CalendarDialogProps): JSX.Element {
  const { DatePicker } = useServices().device;
  const [date, setDate] = useState(initialDate);

  if (Platform.OS === 'android') {
    return (
      <DatePicker
        value={date}
        onValueChange={(_event, newDate) => onSelect(newDate)}
        onDismiss={onCancel}
        {...limits}
      />
    );
  }
  return (
    <FormSheet title={title} onSubmit={() => onSelect(date)} onCancel={onCancel}>
      <View style={styles.calendar}>
        <DatePicker
          value={date}
          display="inline"
          accentColor={colors.action}
          onValueChange={(_event, newDate) => setDate(newDate)}
          {...limits}
        />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
