/** The controls that float over the top of the calibration map. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Icon, IconButton, Touchable } from '../common';
import { MapPanel } from '../field';

export interface CalibrationTopBarProps {
  onBack: () => void;
  /** Omit to hide the search button. */
  onSearch?: () => void;
  /** Omit to hide the image button. */
  onReplaceImage?: () => void;
  /** Shown below the controls. */
  children?: ReactNode;
}

export function CalibrationTopBar({
  onBack,
  onSearch,
  onReplaceImage,
  children,
}: CalibrationTopBarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
      <View style={styles.controls}>
        <IconButton icon="chevron-back" label="Back" variant="floating" onPress={() => onBack()} />
        {onSearch && (
          <Touchable aria-label="Jump to place" style={styles.search} onPress={() => onSearch()}>
            <MapPanel style={styles.searchPanel}>
              <Icon name="search" color={colors.textSecondaryOnDark} />
              <AppText color={colors.textSecondaryOnDark} numberOfLines={1} style={styles.search}>
                Jump to place
              </AppText>
            </MapPanel>
          </Touchable>
        )}
        {onReplaceImage && (
          <IconButton
            icon="image-outline"
            label="Replace image"
            variant="floating"
            onPress={() => onReplaceImage()}
          />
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
  },
});
