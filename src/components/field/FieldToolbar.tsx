/** The Field Map's bottom bar of labelled actions. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable, type IconName } from '../common';

export interface ToolbarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface FieldToolbarProps {
  actions: readonly ToolbarAction[];
}

export function FieldToolbar({ actions }: FieldToolbarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} style={styles.button} onPress={() => onPress()}>
          <Icon name={icon} size={24} color={colors.textOnDark} />
          <AppText
            variant="captionStrong"
            color={colors.textOnDark}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingTop: spacing.xs, backgroundColor: colors.navy },
  button: {
    flex: 1,
    minHeight: touchTarget.map,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
