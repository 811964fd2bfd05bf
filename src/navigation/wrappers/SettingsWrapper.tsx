/** Connects Settings to the stored profile and preferences, and the build's version. */

import type { JSX } from 'react';

import { SettingsScreen } from '../../screens/SettingsScreen';
import { useProfileStore } from '../../state/profileStore';
import { useServices } from '../../state/ServicesContext';
import { useSettingsStore } from '../../state/settingsStore';
import type { RouteProps } from '../types';

export function SettingsWrapper({ navigation }: RouteProps<'Settings'>): JSX.Element {
  const { device } = useServices();
  const callsign = useProfileStore((profile) => profile.callsign ?? '');
  const settings = useSettingsStore();
  return (
    <SettingsScreen
      callsign={callsign}
      version={device.config.version}
      isBackgroundSharingEnabled={settings.isBackgroundSharingEnabled ?? false}
      isKeepAwakeEnabled={settings.isKeepAwakeEnabled}
      onBackgroundSharingChange={settings.setBackgroundSharingEnabled}
      onKeepAwakeChange={settings.setKeepAwakeEnabled}
      onEditCallsign={() => navigation.navigate('EditCallsign')}
      onOpenPrivacy={() => navigation.navigate('Privacy')}
      onBack={navigation.goBack}
    />
  );
}
