/** Equal-width tabs on a tinted track, two to a row. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { AppText, Touchable } from '../common';

export interface SegmentedTabsProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

export function SegmentedTabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: SegmentedTabsProps<Label>): JSX.Element {
  return (
    <View role="tablist" style={styles.track}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onSelect(label)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                align="center"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? colors.primary : colors.textSecondary}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  tab: { flexGrow: 1, flexBasis: '50%', minHeight: touchTarget.standard, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card - 3,
  },
  selected: { ...shadows.card, backgroundColor: colors.surface },
});
