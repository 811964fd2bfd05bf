/** Connects the Field Map to the live game, and opens its sheets and dialogs one at a time. */

import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common';
import { LeaveDialog } from '../../components/field';
import { isLocationBlocked, LocationAccessSheet } from '../../components/location';
import type { MarkerSubject } from '../../components/map';
import { GridReferenceSheet } from '../../components/target';
import type { Position } from '../../core/geo';
import { useFieldState } from '../../hooks/useFieldState';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLeaveOperation } from '../../hooks/useLeaveOperation';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useOwnSos } from '../../hooks/useOwnSos';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { FieldMapScreen } from '../../screens/FieldMapScreen';
import { playSelectionHaptic } from '../../services/haptics';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import type { RouteProps } from '../types';
import { BackgroundSharingPrompt } from './BackgroundSharingPrompt';
import { HitButtonWrapper } from './HitButtonWrapper';
import { NewMarkerSheetWrapper } from './NewMarkerSheetWrapper';
import { OwnPositionWrapper } from './OwnPositionWrapper';
import { PlayerSheetWrapper } from './PlayerSheetWrapper';
import { SharedMarkerSheetWrapper } from './SharedMarkerSheetWrapper';
import { SosButtonWrapper } from './SosButtonWrapper';

/** Closing one of these would discard unsaved changes. */
const EDITOR_ROUTE_NAMES = ['OverlayCalibration', 'EditOperation'];

type FieldModal =
  | { name: 'leave' }
  | { name: 'gridReference' }
  | { name: 'newMarker'; position: Position }
  | MarkerSubject;

/** Keeps the screen on for as long as it is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function FieldMapWrapper({ navigation }: RouteProps<'FieldMap'>): JSX.Element {
  const field = useFieldState();
  const { operation } = field;
  const players = useLiveOperationStore((state) => state.players);
  const isFocused = useIsFocused();
  const isKeepAwakeEnabled = useSettingsStore((settings) => settings.isKeepAwakeEnabled);
  const setTarget = useSessionStore((state) => state.setTarget);
  const { ownSos } = useOwnSos();
  const leaveOperation = useLeaveOperation();
  const { access, requestAccess, openSettings } = useLocationAccess();
  const [modal, setModal] = useState<FieldModal | null>(null);

  const isBlocked = isLocationBlocked(access);
  useEffect(() => {
    // Publishing has stopped, so the location card must not stay hidden under another screen.
    const isEditing = navigation
      .getState()
      .routes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name));
    if (isBlocked && !isEditing) navigation.popTo('FieldMap');
  }, [isBlocked, navigation]);

  // A request that finishes late closes only the modal that started it.
  const closeModal = (): void => setModal((openModal) => (openModal === modal ? null : openModal));
  const handleLeaveRequest = (): void => setModal({ name: 'leave' });
  useHardwareBack(handleLeaveRequest);
  usePendingInvite();

  const handleTargetChange = (position: Position | null): void => {
    playSelectionHaptic();
    setTarget(position);
    closeModal();
  };

  const handleMarkPosition = (position: Position): void => {
    if (!operation) return;
    playSelectionHaptic();
    setModal({ name: 'newMarker', position });
  };

  return (
    <>
      {isKeepAwakeEnabled && isFocused && <KeepAwake />}
      <View aria-hidden={isBlocked} style={StyleSheet.absoluteFill}>
        <FieldMapScreen
          field={field}
          ownMarker={<OwnPositionWrapper field={field} />}
          sosButton={<SosButtonWrapper />}
          hitButton={operation && <HitButtonWrapper operationId={operation.id} />}
          onTargetChange={handleTargetChange}
          onSelect={setModal}
          onMarkPosition={handleMarkPosition}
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
        <SosButtonWrapper isWide />
        <ActionButton label="Leave Operation" variant="secondary" onPress={handleLeaveRequest} />
      </LocationAccessSheet>
      {!isBlocked && modal === null && <BackgroundSharingPrompt />}
      <GridReferenceSheet
        isVisible={modal?.name === 'gridReference'}
        ownPosition={field.ownFix}
        onSubmit={handleTargetChange}
        onClose={closeModal}
      />
      {modal?.name === 'player' && operation && (
        <PlayerSheetWrapper
          operation={operation}
          player={players.get(modal.playerNumber)}
          onSetTarget={handleTargetChange}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'newMarker' && operation && (
        <NewMarkerSheetWrapper
          operation={operation}
          position={modal.position}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'sharedMarker' && operation && (
        <SharedMarkerSheetWrapper
          operationId={operation.id}
          markerId={modal.markerId}
          onSetTarget={handleTargetChange}
          onClose={closeModal}
        />
      )}
      <LeaveDialog
        isVisible={modal?.name === 'leave'}
        operationName={operation?.name}
        sosStatus={ownSos?.status}
        onConfirm={leaveOperation}
        onCancel={closeModal}
      />
    </>
  );
}
