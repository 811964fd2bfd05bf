/** The Field Map's bar of labelled actions. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Operation } from '../../services/api/schema.generated';
import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable, type IconName } from '../common';

export interface ToolbarCallbacks {
  onOpenUnlock: () => void;
  onOpenCalibration: () => void;
  onOpenInfo: () => void;
  onOpenSettings: () => void;
  onLeave: () => void;
}

export interface FieldToolbarProps extends ToolbarCallbacks {
  /** Null disables the actions that need it. */
  operation: Operation | null;
}

export function FieldToolbar({
  operation,
  onOpenUnlock,
  onOpenCalibration,
  onOpenInfo,
  onOpenSettings,
  onLeave,
}: FieldToolbarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      <ToolbarButton
        icon="lock-open-outline"
        label="Unlock"
        isDisabled={!operation}
        onPress={onOpenUnlock}
      />
      {operation?.isCommander && (
        <ToolbarButton icon="layers-outline" label="Calibrate" onPress={onOpenCalibration} />
      )}
      <ToolbarButton
        icon="people-outline"
        label="Info"
        isDisabled={!operation}
        onPress={onOpenInfo}
      />
      <ToolbarButton icon="options-outline" label="Settings" onPress={onOpenSettings} />
      <ToolbarButton icon="exit-outline" label="Leave" onPress={onLeave} />
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, isDisabled, onPress }: ToolbarButtonProps): JSX.Element {
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.button} onPress={onPress}>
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
