/** A validation message, announced when it appears. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors, fonts, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): JSX.Element {
  useScreenReaderMessage(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <AppText role="alert" variant="caption" color={colors.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1, fontFamily: fonts.semiBold },
});
