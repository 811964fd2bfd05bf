/** The Lobby's navy header: brand, the way to Settings, and search. It extends under the status bar. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OPERATION_NAME_LENGTH } from '../../core/operation';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { BrandMark, GridBackdrop } from '../brand';
import { AppText, Icon, Touchable } from '../common';
import { SearchField } from '../search';

export interface LobbyHeaderProps {
  callsign: string;
  search: string;
  onSearchChange: (search: string) => void;
  onOpenSettings: () => void;
}

export function LobbyHeader({
  callsign,
  search,
  onSearchChange,
  onOpenSettings,
}: LobbyHeaderProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <GridBackdrop />
      <View style={styles.brandRow}>
        <BrandMark layout="inline" />
        <Touchable
          aria-label={`Settings, callsign ${callsign}`}
          style={styles.settingsButton}
          onPress={() => onOpenSettings()}
        >
          <AppText
            variant="bodyStrong"
            color={colors.textOnDark}
            numberOfLines={1}
            style={styles.callsign}
          >
            {callsign}
          </AppText>
          <Icon name="settings-outline" size={20} color={colors.textOnDark} />
        </Touchable>
      </View>
      <SearchField
        label="Search operations"
        maxLength={OPERATION_NAME_LENGTH.max}
        value={search}
        onChangeText={onSearchChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  settingsButton: {
    flexShrink: 1,
    minHeight: touchTarget.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  callsign: { flexShrink: 1 },
});
