/** The home screen outside an operation: find one to join, or create one. */

import type { JSX } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ActionButton, FooterBar } from '../components/common';
import {
  ExitNoticeCard,
  LobbyHeader,
  OfflineBanner,
  OperationList,
  type LobbyHeaderProps,
  type OperationListProps,
} from '../components/lobby';
import { isLocationBlocked, LocationAccessSheet } from '../components/location';
import type { LocationAccess } from '../core/location';
import type { ExitNotice } from '../state/sessionStore';

export interface LobbyScreenProps extends LobbyHeaderProps, OperationListProps {
  serverErrorMessage?: string;
  exitNotice: ExitNotice | null;
  locationAccess: LocationAccess | null;
  onDismissExitNotice: () => void;
  onRequestLocationAccess: () => void;
  onOpenLocationSettings: () => void;
  onOpenPrivacy: () => void;
  onCreateOperation: () => void;
}

export function LobbyScreen({
  callsign,
  search,
  serverErrorMessage,
  exitNotice,
  locationAccess,
  onSearchChange,
  onOpenSettings,
  onScanInvite,
  onDismissExitNotice,
  onRequestLocationAccess,
  onOpenLocationSettings,
  onOpenPrivacy,
  onCreateOperation,
  ...listProps
}: LobbyScreenProps): JSX.Element {
  const { isOffline, isRefreshing, onRefresh } = listProps;
  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocationBlocked(locationAccess)} style={styles.fill}>
        <LobbyHeader
          callsign={callsign}
          search={search}
          onSearchChange={onSearchChange}
          onOpenSettings={onOpenSettings}
          onScanInvite={onScanInvite}
        />
        {isOffline && (
          <OfflineBanner
            serverErrorMessage={serverErrorMessage}
            isRetrying={isRefreshing}
            onRetry={onRefresh}
          />
        )}
        {exitNotice && <ExitNoticeCard notice={exitNotice} onDismiss={onDismissExitNotice} />}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <OperationList {...listProps} />
        </KeyboardAvoidingView>
        <FooterBar>
          <ActionButton label="Create Operation" icon="add" onPress={onCreateOperation} />
        </FooterBar>
      </View>
      <LocationAccessSheet
        access={locationAccess}
        onRequestAccess={onRequestLocationAccess}
        onOpenSettings={onOpenLocationSettings}
      >
        <ActionButton label="Who sees my position" variant="secondary" onPress={onOpenPrivacy} />
      </LocationAccessSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
