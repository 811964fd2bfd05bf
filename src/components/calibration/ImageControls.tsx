/** The overlay's image, whether players have it, and the buttons that replace or remove it. */

import type { JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { ImageSize } from '../../core/overlay';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, ButtonRow } from '../common';
import { ToolButton } from './ToolButton';

export interface ImageControlsProps {
  /** Null until the image is on the device. */
  imageUri: string | null;
  imageSize: ImageSize;
  isStaged: boolean;
  onReplace: () => void;
  /** Omit to hide Remove. */
  onRemove?: () => void;
}

export function ImageControls({
  imageUri,
  imageSize,
  isStaged,
  onReplace,
  onRemove,
}: ImageControlsProps): JSX.Element {
  return (
    <>
      <View style={styles.summary}>
        {imageUri !== null && (
          <Image
            accessibilityLabel="Your field map"
            source={{ uri: imageUri }}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {isStaged ? 'Not saved yet' : 'Shown to all players'}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {imageSize.imageWidthPx} × {imageSize.imageHeightPx} pixels
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <ToolButton label="Replace image" icon="image-outline" onPress={onReplace} />
        {onRemove && (
          <ToolButton
            label="Remove"
            icon="trash-outline"
            variant="dangerOutline"
            onPress={onRemove}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: touchTarget.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  thumbnail: {
    width: 64,
    height: touchTarget.standard,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.badge,
  },
  texts: { flex: 1 },
});
