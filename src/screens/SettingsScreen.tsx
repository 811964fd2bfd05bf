/** The player's profile and preferences, and facts about the app. */

import type { JSX } from 'react';

import { Card, Icon, ListRow, ScreenLayout, Section, SwitchRow } from '../components/common';

export interface SettingsScreenProps {
  callsign: string;
  version: string;
  isBackgroundSharingEnabled: boolean;
  isKeepAwakeEnabled: boolean;
  onBackgroundSharingChange: (isEnabled: boolean) => void;
  onKeepAwakeChange: (isEnabled: boolean) => void;
  onEditCallsign: () => void;
  onOpenPrivacy: () => void;
  onBack: () => void;
}

export function SettingsScreen({
  callsign,
  version,
  isBackgroundSharingEnabled,
  isKeepAwakeEnabled,
  onBackgroundSharingChange,
  onKeepAwakeChange,
  onEditCallsign,
  onOpenPrivacy,
  onBack,
}: SettingsScreenProps): JSX.Element {
  return (
    <ScreenLayout title="Settings" onBack={onBack}>
      <Section label="Profile">
        <Card>
          <ListRow
            title="Callsign"
            description={callsign}
            leading={<Icon name="person-outline" />}
            onPress={onEditCallsign}
          />
        </Card>
      </Section>
      <Section label="In the field">
        <Card hasDividers>
          <SwitchRow
            title="Share with screen off"
            description="Lets your team see you with the phone in your pocket."
            leading={<Icon name="radio-outline" />}
            value={isBackgroundSharingEnabled}
            onValueChange={onBackgroundSharingChange}
          />
          <SwitchRow
            title="Keep screen on"
            description="While the field map is open."
            leading={<Icon name="sunny-outline" />}
            value={isKeepAwakeEnabled}
            onValueChange={onKeepAwakeChange}
          />
        </Card>
      </Section>
      <Section label="About">
        <Card hasDividers>
          <ListRow
            title="Who sees my position"
            description="And when it is deleted."
            leading={<Icon name="eye-outline" />}
            onPress={onOpenPrivacy}
          />
          <ListRow
            title={`Squadgrid ${version}`}
            description="Satellite imagery from Google Maps. Place names adapted from GeoNames (geonames.org, CC BY 4.0)."
            leading={<Icon name="information-circle-outline" />}
          />
        </Card>
      </Section>
    </ScreenLayout>
  );
}
