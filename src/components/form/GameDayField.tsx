/** The optional date of the game, chosen in the platform's calendar. */

import { clamp } from 'date-fns/clamp';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getGameDayRange } from '../../core/operation';
import { formatGameDay } from '../../core/time';
import { colors } from '../../styles';
import { AppText, Icon, IconButton, Section, Touchable } from '../common';
import { CalendarDialog } from './CalendarDialog';
import { fieldStyles } from './fieldStyles';

export interface GameDayFieldProps {
  /** YYYY-MM-DD, or null for no game day. */
  value: string | null;
  nowMs: number;
  onChange: (value: string | null) => void;
}

export function GameDayField({ value, nowMs, onChange }: GameDayFieldProps): JSX.Element {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const range = getGameDayRange(nowMs);
  const text = value === null ? 'Not set' : formatGameDay(value, nowMs);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function handleSelect(date: Date): void {
    setIsCalendarOpen(false);
    onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <Section label="Game day">
      <View style={[fieldStyles.box, styles.row]}>
        <Touchable aria-label={`Game day, ${text}`} style={fieldStyles.button} onPress={handleOpen}>
          <AppText
            color={value === null ? colors.textPlaceholder : colors.text}
            style={fieldStyles.value}
          >
            {text}
          </AppText>
          {value === null && <Icon name="calendar-outline" color={colors.textSecondary} />}
        </Touchable>
        {value !== null && (
          <IconButton
            icon="close"
            label="Clear game day"
            color={colors.textSecondary}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        Setting up ahead? The operation stays open until then.
      </AppText>
      {isCalendarOpen && (
        <CalendarDialog
          title="Game day"
          initialDate={clamp(value === null ? nowMs : parseISO(value), range)}
          minimumDate={range.start}
          maximumDate={range.end}
          onSelect={handleSelect}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
