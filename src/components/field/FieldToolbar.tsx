/** The Field Map's labelled actions: a bar below the map, or a panel over it in landscape. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Operation } from '../../services/api/schema.generated';
import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { Icon, Touchable, type IconName } from '../common';
import { PanelText } from './PanelText';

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
  const isLandscape = useIsLandscape();
  const dockedStyle = [styles.docked, { paddingBottom: Math.max(insets.bottom, spacing.xs) }];
  return (
    <View role="toolbar" style={[styles.toolbar, isLandscape ? styles.floating : dockedStyle]}>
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
  // Unlike a browser, Yoga would let growing buttons stretch the floating panel to its maximum.
  const flexGrow = useIsLandscape() ? 0 : 1;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { flexGrow }]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={colors.textOnDark} />
      <PanelText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </PanelText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  docked: { paddingTop: spacing.xs, backgroundColor: colors.navy },
  floating: {
    ...shadows.floating,
    maxWidth: '53%',
    padding: spacing.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.navyPanel,
  },
  button: {
    width: touchTarget.map + spacing.sm,
    flexShrink: 1,
    minHeight: touchTarget.map,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
