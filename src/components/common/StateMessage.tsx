/** A round icon, a title and an explanation: the body of empty states, error states and dialogs. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { colors, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { COLORS_BY_TONE, type Tone } from './tones';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Centers the message in the free space of its parent. */
  isCentered?: boolean;
  /** Buttons, shown below the text. */
  children?: ReactNode;
}

export function StateMessage({
  icon,
  title,
  message,
  tone = 'neutral',
  isCentered = false,
  children,
}: StateMessageProps): JSX.Element {
  const { fill, text } = COLORS_BY_TONE[tone];
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      {!isLandscape && (
        <View style={[styles.circle, { backgroundColor: fill }]}>
          <Icon name={icon} size={34} color={text} />
        </View>
      )}
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.round,
  },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
