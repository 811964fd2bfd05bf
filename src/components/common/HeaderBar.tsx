/** The white header of a stacked screen; it extends under the status bar. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, touchTarget } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_TITLE_FONT_SCALE = 1.2;

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** One `IconButton`, shown at the right edge. */
  headerAction?: ReactNode;
}

export function HeaderBar({ title, subtitle, onBack, headerAction }: HeaderBarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
  action: { width: touchTarget.standard },
});
