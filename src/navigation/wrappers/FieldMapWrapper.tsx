/** Connects the Field Map to the live game and to the navigator. */

import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common';
import { isLocationBlocked, LocationAccessSheet } from '../../components/location';
import type { Position } from '../../core/geo';
import { useFieldState } from '../../hooks/useFieldState';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { FieldMapScreen } from '../../screens/FieldMapScreen';
import { playSelectionHaptic } from '../../services/haptics';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import type { RouteProps } from '../types';
import { BackgroundSharingPrompt } from './BackgroundSharingPrompt';
import { FieldModalsWrapper, type FieldModal } from './FieldModalsWrapper';
import { HitButtonWrapper } from './HitButtonWrapper';
import { OwnPositionWrapper } from './OwnPositionWrapper';
import { SosButtonWrapper } from './SosButtonWrapper';

/** Closing one of these would discard unsaved changes. */
const EDITOR_ROUTE_NAMES = ['OverlayCalibration', 'EditOperation'];

/** Keeps the screen on for as long as it is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function FieldMapWrapper({ navigation }: RouteProps<'FieldMap'>): JSX.Element {
  const field = useFieldState();
  const { operation } = field;
  const isFocused = useIsFocused();
  const isKeepAwakeEnabled = useSettingsStore((settings) => settings.isKeepAwakeEnabled);
  const setTarget = useSessionStore((state) => state.setTarget);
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
      <FieldModalsWrapper modal={modal} onSetTarget={handleTargetChange} onClose={closeModal} />
    </>
  );
}
