/** The controls of one tool above a tab bar. Each tool has two rows, so the map keeps its size. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { Fieldset } from '../form';
import { ControlPanel } from './ControlPanel';

const TABS = [
  { tool: 'align', label: 'Align', icon: 'git-compare-outline' },
  { tool: 'position', label: 'Position', icon: 'move-outline' },
  { tool: 'size', label: 'Size and angle', icon: 'resize-outline' },
  { tool: 'image', label: 'Image', icon: 'image-outline' },
] as const;

export type CalibrationTool = (typeof TABS)[number]['tool'];

export interface ToolPanelProps {
  selectedTool: CalibrationTool;
  isDisabled: boolean;
  onSelectTool: (tool: CalibrationTool) => void;
  children: ReactNode;
}

export function ToolPanel({
  selectedTool,
  isDisabled,
  onSelectTool,
  children,
}: ToolPanelProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const tabBar = (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ tool, label, icon }) => {
        const isSelected = tool === selectedTool;
        return (
          <Touchable
            key={tool}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onSelectTool(tool)}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={icon}
                size={20}
                color={isSelected ? colors.textOnDark : colors.textSecondary}
              />
            </View>
            <AppText
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={1.2}
              color={isSelected ? colors.primary : colors.textSecondary}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  return (
    <ControlPanel footer={tabBar}>
      <Fieldset isDisabled={isDisabled} gap={spacing.sm}>
        {children}
      </Fieldset>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: touchTarget.map,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.primary },
});
