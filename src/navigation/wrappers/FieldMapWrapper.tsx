/** Connects the Field Map to the live operation, location access and the Leave confirmation. */

import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common';
import { LeaveDialog } from '../../components/field';
import { isLocationBlocked, LocationAccessSheet } from '../../components/location';
import type { Position } from '../../core/geo';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLeaveOperation } from '../../hooks/useLeaveOperation';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { useLiveOperation, useMarkerPlayers, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useOverlayImage } from '../../hooks/useOverlayImage';
import { useOwnFix } from '../../hooks/useOwnFix';
import { FieldMapScreen } from '../../screens/FieldMapScreen';
import { playSelectionHaptic } from '../../services/haptics';
import { useLocationStore } from '../../state/locationStore';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';

export function FieldMapWrapper({ navigation }: RouteProps<'FieldMap'>): JSX.Element {
  const operation = useLiveOperation();
  const overlayImage = useOverlayImage(operation?.overlay ?? null);
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const isFixCurrent = useLocationStore((state) => state.gpsStatus === 'tracking');
  const otherPlayers = useMarkerPlayers();
  const linkStatus = useLinkStatus();
  const target = useSessionStore((state) => state.session?.target ?? null);
  const setTarget = useSessionStore((state) => state.setTarget);
  const leaveOperation = useLeaveOperation();
  const { access, requestAccess, openSettings } = useLocationAccess();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  const isBlocked = isLocationBlocked(access);
  useEffect(() => {
    // Publishing has stopped, so the location card must not stay hidden under another screen.
    if (isBlocked) navigation.popTo('FieldMap');
  }, [isBlocked, navigation]);

  const handleLeaveRequest = (): void => setIsConfirmingLeave(true);
  useHardwareBack(handleLeaveRequest);

  const handleTargetChange = (position: Position | null): void => {
    playSelectionHaptic();
    setTarget(position);
  };

  return (
    <>
      <View aria-hidden={isBlocked} style={StyleSheet.absoluteFill}>
        <FieldMapScreen
          operation={operation}
          overlayImage={overlayImage}
          ownPlayer={ownPlayer}
          ownFix={ownFix}
          isFixCurrent={isFixCurrent}
          otherPlayers={otherPlayers}
          target={target}
          linkStatus={linkStatus}
          onTargetChange={handleTargetChange}
          onOpenUnlock={() => navigation.navigate('UnlockSubgroup')}
          onOpenCalibration={() => navigation.navigate('OverlayCalibration')}
          onOpenInfo={() => navigation.navigate('OperationInfo')}
          onLeave={handleLeaveRequest}
        />
      </View>
      <LocationAccessSheet
        access={access}
        onRequestAccess={requestAccess}
        onOpenSettings={openSettings}
      >
        <ActionButton label="Leave Operation" variant="secondary" onPress={handleLeaveRequest} />
      </LocationAccessSheet>
      <LeaveDialog
        isVisible={isConfirmingLeave}
        operationName={operation?.name}
        onConfirm={leaveOperation}
        onCancel={() => setIsConfirmingLeave(false)}
      />
    </>
  );
}
