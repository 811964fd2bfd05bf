/** An explanation or warning set among a screen's content. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { COLORS_BY_TONE, type Tone } from './tones';

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** One button, shown after the message. */
  action?: ReactNode;
}

export function Notice({ icon, message, tone = 'neutral', action }: NoticeProps): JSX.Element {
  const { fill, text } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <AppText variant="caption" color={text} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  message: { flex: 1 },
});
