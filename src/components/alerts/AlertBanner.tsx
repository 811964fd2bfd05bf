/** One alert in the bar. If it can be collapsed, its title and summary stay in view. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, Icon, IconButton, type IconName } from '../common';

export interface CollapseProps {
  isCollapsed: boolean;
  onToggle: () => void;
}

export interface AlertBannerProps extends Partial<CollapseProps> {
  testID: string;
  color: string;
  icon: IconName;
  title: string;
  summary: ReactNode;
  dismissLabel?: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function AlertBanner({
  testID,
  color,
  icon,
  title,
  summary,
  dismissLabel = 'Dismiss',
  onDismiss,
  isCollapsed = false,
  onToggle,
  children,
}: AlertBannerProps): JSX.Element {
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: color }]}>
      <View style={styles.header}>
        <Icon name={icon} size={24} color={colors.textOnDark} />
        <View style={styles.texts}>
          <AppText role="alert" aria-live="assertive" variant="heading" color={colors.textOnDark}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textOnDark}>
            {summary}
          </AppText>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={dismissLabel}
            color={colors.textOnDark}
            onPress={() => onDismiss()}
          />
        )}
        {onToggle && (
          <IconButton
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            label={isCollapsed ? 'Show SOS details' : 'Hide SOS details'}
            color={colors.textOnDark}
            onPress={() => onToggle()}
          />
        )}
      </View>
      {children && !isCollapsed ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  header: {
    minHeight: touchTarget.map,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  texts: { flex: 1, marginLeft: spacing.sm, paddingVertical: 6 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
