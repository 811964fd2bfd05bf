/** The Lobby's navy header: brand, Settings button, search and scan button. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OPERATION_NAME_LENGTH } from '../../core/operation';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { BrandMark, GridBackdrop } from '../brand';
import { AppText, Icon, IconButton, Touchable } from '../common';
import { SearchField } from '../search';

export interface LobbyHeaderProps {
  callsign: string;
  search: string;
  onSearchChange: (search: string) => void;
  onOpenSettings: () => void;
  onScanInvite: () => void;
}

export function LobbyHeader({
  callsign,
  search,
  onSearchChange,
  onOpenSettings,
  onScanInvite,
}: LobbyHeaderProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <GridBackdrop />
      <View style={styles.row}>
        <BrandMark layout="inline" />
        <Touchable
          aria-label={`Settings, callsign ${callsign}`}
          style={styles.settingsButton}
          onPress={onOpenSettings}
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
      <View style={styles.row}>
        <View style={styles.searchField}>
          <SearchField
            label="Search operations"
            maxLength={OPERATION_NAME_LENGTH.max}
            value={search}
            onChangeText={onSearchChange}
          />
        </View>
        <IconButton
          icon="qr-code-outline"
          label="Scan invite code"
          color={colors.textOnDark}
          style={styles.scanButton}
          onPress={onScanInvite}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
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
  searchField: { flex: 1 },
  scanButton: { backgroundColor: colors.primaryRaised },
});
