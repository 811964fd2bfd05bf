/** Connects the Lobby to the live operation list. Mounting it requests location permission. */

import { useState, type JSX } from 'react';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useOperationList } from '../../hooks/useOperationList';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { useServerNow } from '../../hooks/useServerNow';
import { LobbyScreen } from '../../screens/LobbyScreen';
import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';

export function LobbyWrapper({ navigation }: RouteProps<'Lobby'>): JSX.Element {
  const [search, setSearch] = useState('');
  const { refreshList, loadNextPage, ...listState } = useOperationList(search);
  const nowMs = useServerNow();
  const location = useLocationAccess();
  const callsign = useProfileStore((profile) => profile.callsign ?? '');
  const exitNotice = useSessionStore((state) => state.exitNotice);
  const dismissExitNotice = useSessionStore((state) => state.dismissExitNotice);
  usePendingInvite();

  return (
    <LobbyScreen
      {...listState}
      callsign={callsign}
      search={search}
      nowMs={nowMs}
      exitNotice={exitNotice}
      locationAccess={location.access}
      onSearchChange={setSearch}
      onRefresh={refreshList}
      onLoadMore={loadNextPage}
      onDismissExitNotice={dismissExitNotice}
      onRequestLocationAccess={location.requestAccess}
      onOpenLocationSettings={location.openSettings}
      onSelectOperation={(operationId) => navigation.navigate('Join', { operationId })}
      onCreateOperation={() => navigation.navigate('CreateOperation')}
      onScanInvite={() => navigation.navigate('ScanInvite')}
      onOpenSettings={() => navigation.navigate('Settings')}
      onOpenPrivacy={() => navigation.navigate('Privacy')}
    />
  );
}
