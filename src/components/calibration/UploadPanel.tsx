/** The progress of an image upload. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles';
import { ActionButton, AppText, FooterBar } from '../common';
import { ControlPanel } from './ControlPanel';

export interface UploadPanelProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function UploadPanel({ progress, onCancel }: UploadPanelProps): JSX.Element {
  const percent = Math.round(progress * 100);
  return (
    <ControlPanel
      footer={
        <FooterBar>
          <ActionButton label="Cancel upload" variant="secondary" onPress={onCancel} />
        </FooterBar>
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Uploading image
        </AppText>
        <AppText variant="coordinates">{percent}%</AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Upload"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText color={colors.textSecondary}>Players see it only after you save.</AppText>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
});
