/** Edits the overlay's position, size, angle and opacity. */

import { useState, type JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  formatPlacement,
  parsePlacementField,
  validatePlacement,
  type PlacementField,
} from '../../core/overlay';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { OverlayDraft, OverlaySettings } from '../../hooks/useOverlayDraft';
import { opacity, spacing } from '../../styles';
import { ActionButton, ButtonRow } from '../common';
import { SegmentedTabs } from '../form';
import { ControlPanel } from './ControlPanel';
import { OpacityRow } from './OpacityRow';
import { PlacementRow } from './PlacementRow';

const TABS = ['Position', 'Size and angle'] as const;
type Tab = (typeof TABS)[number];

const FIELDS_BY_TAB: Record<Tab, PlacementField[]> = {
  Position: ['centerLat', 'centerLng'],
  'Size and angle': ['widthMeters', 'rotationDeg'],
};

export interface SettingsPanelProps {
  overlay: OverlaySettings;
  draft: OverlayDraft;
  isBusy: boolean;
  /** Called when a field loses the focus with a valid typed value. */
  onValueTyped: () => void;
  onCenterOnMap: () => void;
  /** Omit to disable "Match 2 points". */
  onStartMatch?: () => void;
  /** Omit to hide Remove. */
  onRemove?: () => void;
  /** Called only if every field is valid. */
  onSave: () => void;
}

export function SettingsPanel({
  overlay,
  draft,
  isBusy,
  onValueTyped,
  onCenterOnMap,
  onStartMatch,
  onRemove,
  onSave,
}: SettingsPanelProps): JSX.Element {
  const [selectedTab, setSelectedTab] = useState<Tab>('Position');
  const isNarrow = useIsNarrowScreen();
  const texts = { ...formatPlacement(overlay), ...draft.typedTexts };
  const errors = validatePlacement(overlay, draft.typedTexts);

  function handleSelectTab(tab: Tab): void {
    Keyboard.dismiss();
    setSelectedTab(tab);
  }

  /** Replaces valid text with its formatted value, which shows how it was understood. */
  function handleBlur(field: PlacementField): void {
    const { value } = parsePlacementField(field, draft.typedTexts[field] ?? '');
    if (value !== undefined) {
      draft.setPlacement({ [field]: value });
      onValueTyped();
    }
  }

  function handleSave(): void {
    const invalidTab = TABS.find((tab) => FIELDS_BY_TAB[tab].some((field) => field in errors));
    handleSelectTab(invalidTab ?? selectedTab);
    if (!invalidTab) onSave();
  }

  return (
    <ControlPanel
      buttons={
        <ButtonRow>
          {onRemove && (
            <ActionButton
              label="Remove"
              variant="dangerOutline"
              isDisabled={isBusy}
              onPress={onRemove}
            />
          )}
          <ActionButton label="Save" isBusy={isBusy} onPress={handleSave} />
        </ButtonRow>
      }
    >
      <View style={[styles.controls, isBusy && styles.disabled]}>
        <SegmentedTabs labels={TABS} selectedLabel={selectedTab} onSelect={handleSelectTab} />
        {FIELDS_BY_TAB[selectedTab].map((field) => (
          <PlacementRow
            key={field}
            field={field}
            text={texts[field]}
            error={errors[field]}
            onChangeText={(text) => draft.setFieldText(field, text)}
            onBlur={() => handleBlur(field)}
            onNudge={(stepCount) => draft.nudgeField(field, stepCount)}
          />
        ))}
        <ButtonRow>
          <ActionButton
            label="Center on map"
            icon={isNarrow ? undefined : 'locate-outline'}
            variant="secondary"
            style={styles.button}
            onPress={onCenterOnMap}
          />
          <ActionButton
            label="Match 2 points"
            icon={isNarrow ? undefined : 'git-compare-outline'}
            variant="secondary"
            isDisabled={!onStartMatch}
            style={styles.button}
            onPress={() => onStartMatch?.()}
          />
        </ButtonRow>
        <OpacityRow opacity={overlay.opacity} onChange={draft.setOpacity} />
      </View>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: -spacing.sm },
  disabled: { opacity: opacity.disabled, pointerEvents: 'none' },
  button: { paddingHorizontal: spacing.sm },
});
