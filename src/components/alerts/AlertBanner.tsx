/** One alert in the bar. If it can be collapsed, its title and summary stay in view. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { Icon, IconButton, type IconName } from '../common';
import { PanelText } from '../field';

export interface CollapseProps {
  isCollapsed: boolean;
  onToggle: () => void;
}

export interface AlertBannerProps extends Partial<CollapseProps> {
  testID: string;
  color: string;
  hasOutline?: boolean;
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
  hasOutline = false,
  icon,
  title,
  summary,
  dismissLabel = 'Dismiss',
  onDismiss,
  isCollapsed = false,
  onToggle,
  children,
}: AlertBannerProps): JSX.Element {
  const isLandscape = useIsLandscape();
  const details = isCollapsed ? null : children;
  const hasInlineDetails = isLandscape && Boolean(details);
  return (
    <View
      testID={testID}
      style={[styles.banner, hasOutline && styles.outline, { backgroundColor: color }]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={24} color={colors.textOnDark} />
        <View style={[styles.texts, hasInlineDetails ? styles.narrowTexts : styles.wideTexts]}>
          <PanelText role="alert" variant="heading">
            {title}
          </PanelText>
          <PanelText variant="caption">{summary}</PanelText>
        </View>
        {hasInlineDetails && details}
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
      {!hasInlineDetails && details}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  outline: { borderWidth: 3, borderColor: colors.target },
  header: {
    minHeight: touchTarget.map,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  texts: { marginLeft: spacing.sm, paddingVertical: 6 },
  wideTexts: { flex: 1 },
  narrowTexts: { maxWidth: '32%' },
});
