/** Connects the Field Map to the live game, and opens its sheets and dialogs one at a time. */

import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common';
import { LeaveDialog } from '../../components/field';
import { isLocationBlocked, LocationAccessSheet } from '../../components/location';
import { GridReferenceSheet } from '../../components/target';
import type { Position } from '../../core/geo';
import { useFieldState } from '../../hooks/useFieldState';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLeaveOperation } from '../../hooks/useLeaveOperation';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { FieldMapScreen } from '../../screens/FieldMapScreen';
import { playSelectionHaptic } from '../../services/haptics';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import type { RouteProps } from '../types';
import { BackgroundSharingPrompt } from './BackgroundSharingPrompt';
import { PlayerSheetWrapper } from './PlayerSheetWrapper';

type FieldModal =
  { name: 'leave' } | { name: 'gridReference' } | { name: 'player'; playerNumber: number };

/** Keeps the screen on for as long as it is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function FieldMapWrapper({ navigation }: RouteProps<'FieldMap'>): JSX.Element {
  const field = useFieldState();
  const isFocused = useIsFocused();
  const isKeepAwakeEnabled = useSettingsStore((settings) => settings.isKeepAwakeEnabled);
  const setTarget = useSessionStore((state) => state.setTarget);
  const leaveOperation = useLeaveOperation();
  const { access, requestAccess, openSettings } = useLocationAccess();
  const [modal, setModal] = useState<FieldModal | null>(null);

  const isBlocked = isLocationBlocked(access);
  useEffect(() => {
    // Publishing has stopped, so the location card must not stay hidden under another screen.
    if (isBlocked) navigation.popTo('FieldMap');
  }, [isBlocked, navigation]);

  const closeModal = (): void => setModal(null);
  const handleLeaveRequest = (): void => setModal({ name: 'leave' });
  useHardwareBack(handleLeaveRequest);
  usePendingInvite();

  const handleTargetChange = (position: Position | null): void => {
    playSelectionHaptic();
    setTarget(position);
    closeModal();
  };

  return (
    <>
      {isKeepAwakeEnabled && isFocused && <KeepAwake />}
      <View aria-hidden={isBlocked} style={StyleSheet.absoluteFill}>
        <FieldMapScreen
          field={field}
          onTargetChange={handleTargetChange}
          onSelectPlayer={(playerNumber) => setModal({ name: 'player', playerNumber })}
          onEnterGridReference={() => setModal({ name: 'gridReference' })}
          onOpenUnlock={() => navigation.navigate('UnlockSubgroup')}
          onOpenCalibration={() => navigation.navigate('OverlayCalibration')}
          onOpenInfo={() => navigation.navigate('OperationInfo')}
          onOpenSettings={() => navigation.navigate('Settings')}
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
      {!isBlocked && modal === null && <BackgroundSharingPrompt />}
      <GridReferenceSheet
        isVisible={modal?.name === 'gridReference'}
        ownPosition={field.ownFix}
        onSubmit={handleTargetChange}
        onClose={closeModal}
      />
      {modal?.name === 'player' && field.operation && (
        <PlayerSheetWrapper
          operation={field.operation}
          playerNumber={modal.playerNumber}
          onSetTarget={handleTargetChange}
          onClose={closeModal}
        />
      )}
      <LeaveDialog
        isVisible={modal?.name === 'leave'}
        operationName={field.operation?.name}
        onConfirm={leaveOperation}
        onCancel={closeModal}
      />
    </>
  );
}
