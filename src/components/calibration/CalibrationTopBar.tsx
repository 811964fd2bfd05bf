/** The controls that float over the top of the calibration map. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { ActionButton, AppText, Icon, IconButton, Touchable } from '../common';
import { MapPanel } from '../field';

export interface CalibrationTopBarProps {
  isSaving: boolean;
  onBack: () => void;
  /** Omit to hide the search button. */
  onSearch?: () => void;
  /** Omit to hide Save. */
  onSave?: () => void;
  /** Shown below the controls. */
  children?: ReactNode;
}

export function CalibrationTopBar({
  isSaving,
  onBack,
  onSearch,
  onSave,
  children,
}: CalibrationTopBarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
      <View style={styles.controls}>
        <IconButton icon="chevron-back" label="Back" variant="floating" onPress={onBack} />
        {onSearch && (
          <Touchable aria-label="Jump to place" style={styles.search} onPress={onSearch}>
            <MapPanel style={styles.searchPanel}>
              <Icon name="search" size={20} color={colors.textSecondaryOnDark} />
              <AppText
                color={colors.textSecondaryOnDark}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.search}
              >
                Jump to place
              </AppText>
            </MapPanel>
          </Touchable>
        )}
        {onSave && (
          <ActionButton label="Save" isBusy={isSaving} style={styles.save} onPress={onSave} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
  controls: { pointerEvents: 'box-none', flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  searchPanel: {
    height: touchTarget.map,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingRight: spacing.xs,
  },
  save: { ...shadows.floating, paddingHorizontal: spacing.lg, borderRadius: radius.panel },
});
