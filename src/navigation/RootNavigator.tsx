/** The app's one stack. Its screens follow from state, so joining and leaving need no `navigate`. */

import { StackActions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { JSX } from 'react';

import { useProfileStore } from '../state/profileStore';
import { useSessionStore } from '../state/sessionStore';
import { colors } from '../styles';
import { AlertLayer } from './AlertLayer';
import { RouteStatusBar } from './RouteStatusBar';
import type { RouteParamsByName } from './types';
import { AcceptInviteWrapper } from './wrappers/AcceptInviteWrapper';
import { CallsignWrapper } from './wrappers/CallsignWrapper';
import { CreateOperationWrapper } from './wrappers/CreateOperationWrapper';
import { EditCallsignWrapper } from './wrappers/EditCallsignWrapper';
import { EditOperationWrapper } from './wrappers/EditOperationWrapper';
import { FieldMapWrapper } from './wrappers/FieldMapWrapper';
import { InviteWrapper } from './wrappers/InviteWrapper';
import { JoinWrapper } from './wrappers/JoinWrapper';
import { LobbyWrapper } from './wrappers/LobbyWrapper';
import { OperationInfoWrapper } from './wrappers/OperationInfoWrapper';
import { OverlayCalibrationWrapper } from './wrappers/OverlayCalibrationWrapper';
import { PrivacyWrapper } from './wrappers/PrivacyWrapper';
import { ScanInviteWrapper } from './wrappers/ScanInviteWrapper';
import { SettingsWrapper } from './wrappers/SettingsWrapper';
import { StructureEditorWrapper } from './wrappers/StructureEditorWrapper';
import { UnlockSubgroupWrapper } from './wrappers/UnlockSubgroupWrapper';

const Stack = createNativeStackNavigator<RouteParamsByName>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  contentStyle: { backgroundColor: colors.background },
};

/** `default` adds landscape. Unlike `all`, it respects the rotation lock on Android. */
const FIELD_MAP_OPTIONS: NativeStackNavigationOptions = { orientation: 'default' };

function useAppStage(): 'onboarding' | 'lobby' | 'operation' {
  const hasCallsign = useProfileStore((profile) => profile.callsign !== null);
  const hasSession = useSessionStore((state) => state.session !== null);
  if (!hasCallsign) return 'onboarding';
  return hasSession ? 'operation' : 'lobby';
}

export function RootNavigator(): JSX.Element {
  const stage = useAppStage();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ state, navigation, children }) => (
        <AlertLayer
          onShowMap={() => state.index > 0 && navigation.dispatch(StackActions.popToTop())}
        >
          {children}
        </AlertLayer>
      )}
      screenLayout={({ route, children }) => (
        <>
          <RouteStatusBar routeName={route.name} />
          {children}
        </>
      )}
    >
      {stage === 'onboarding' && <Stack.Screen name="Callsign" component={CallsignWrapper} />}
      {stage === 'lobby' && (
        <Stack.Group>
          <Stack.Screen name="Lobby" component={LobbyWrapper} />
          <Stack.Screen name="ScanInvite" component={ScanInviteWrapper} />
          <Stack.Screen name="CreateOperation" component={CreateOperationWrapper} />
          <Stack.Screen name="StructureEditor" component={StructureEditorWrapper} />
          <Stack.Screen name="Join" component={JoinWrapper} />
        </Stack.Group>
      )}
      {stage === 'operation' && (
        <Stack.Group>
          <Stack.Screen name="FieldMap" component={FieldMapWrapper} options={FIELD_MAP_OPTIONS} />
          <Stack.Screen name="EditOperation" component={EditOperationWrapper} />
          <Stack.Screen name="Invite" component={InviteWrapper} />
          <Stack.Screen
            name="OverlayCalibration"
            component={OverlayCalibrationWrapper}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="OperationInfo" component={OperationInfoWrapper} />
          <Stack.Screen name="UnlockSubgroup" component={UnlockSubgroupWrapper} />
        </Stack.Group>
      )}
      {stage !== 'onboarding' && (
        // `navigationKey` closes these screens when the stage changes under them.
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="Settings" component={SettingsWrapper} />
          <Stack.Screen name="EditCallsign" component={EditCallsignWrapper} />
          <Stack.Screen name="Privacy" component={PrivacyWrapper} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteWrapper} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
