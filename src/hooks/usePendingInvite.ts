/** Opens a pending invite. The Lobby and the Field Map call it, as one of them is always mounted. */

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingInviteStore } from '../state/pendingInviteStore';
import { useCurrentLocationAccess } from './useLocationAccess';

export function usePendingInvite(): void {
  const navigation = useNavigation();
  const { token, setToken } = usePendingInviteStore();
  // An invite must not be a way around the location card.
  const hasLocationAccess = useCurrentLocationAccess() === 'granted';

  useEffect(() => {
    if (token === null || !hasLocationAccess) return;
    setToken(null);
    navigation.dispatch(CommonActions.navigate('AcceptInvite', { token }));
  }, [token, hasLocationAccess, navigation, setToken]);
}
