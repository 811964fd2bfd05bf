/** The server's visibility and retention rules in a player's words. Change it when they change. */

import type { JSX } from 'react';

import {
  Card,
  Icon,
  ListRow,
  Notice,
  ScreenLayout,
  Section,
  type IconName,
} from '../components/common';

interface PrivacySection {
  label: string;
  rules: { icon: IconName; title: string; description: string }[];
}

const SECTIONS: PrivacySection[] = [
  {
    label: 'Who sees it',
    rules: [
      {
        icon: 'people-outline',
        title: 'Your force',
        description:
          'Every unit on your side sees your callsign and position. If the commander moves you, your new force does.',
      },
      {
        icon: 'key-outline',
        title: "Anyone with your unit's password",
        description:
          'A player of another force can unlock your unit with it. You are not told, and you do not see them in return.',
      },
      {
        icon: 'shield-outline',
        title: 'Marshals',
        description:
          'The commander can make any player a marshal, including themselves. Marshals see every force, and Info shows everyone who they are.',
      },
      {
        icon: 'medkit-outline',
        title: 'Everyone, if you send an SOS',
        description:
          'Every force sees your callsign and where you sent it from. It stays until it is cleared, even if you leave.',
      },
      {
        icon: 'eye-off-outline',
        title: 'No other player',
        description:
          'Your position is never sent to their phones. A commander on another side sees only your callsign and unit.',
      },
    ],
  },
  {
    label: 'When it is shared',
    rules: [
      {
        icon: 'phone-portrait-outline',
        title: 'While the app is open',
        description: 'On every screen, from joining until you leave or the operation ends.',
      },
      {
        icon: 'radio-outline',
        title: 'With the screen off, if you agree',
        description:
          '“Share with screen off” in Settings keeps sharing until you close the app, for at most 12 hours after you last had it open.',
      },
      {
        icon: 'pin-outline',
        title: 'If your phone stops sending',
        description:
          'Your marker disappears after about a minute. The players above can still look up your last position until it is deleted.',
      },
    ],
  },
  {
    label: 'When it is deleted',
    rules: [
      {
        icon: 'footsteps-outline',
        title: 'As you move',
        description: 'The server keeps only your latest position, never your route.',
      },
      {
        icon: 'exit-outline',
        title: 'When you leave',
        description:
          'At once. If you leave with no signal, the next time Squadgrid is open with signal, or after an hour.',
      },
      {
        icon: 'time-outline',
        title: 'If you forget to leave',
        description: 'An hour after your marker disappears.',
      },
      {
        icon: 'flag-outline',
        title: 'After the operation',
        description:
          'A day after it ends, its players, shared markers, alerts and field map are deleted too.',
      },
    ],
  },
  {
    label: 'Other services',
    rules: [
      {
        icon: 'map-outline',
        title: 'Google Maps',
        description:
          'Google supplies the satellite imagery, so it learns which area you are looking at.',
      },
      {
        icon: 'bug-outline',
        title: 'Crash reports',
        description:
          'A crash may be reported to Sentry, with the error, the app version and your phone model. The app adds no position or password.',
      },
    ],
  },
];

export interface PrivacyScreenProps {
  onBack: () => void;
}

export function PrivacyScreen({ onBack }: PrivacyScreenProps): JSX.Element {
  return (
    <ScreenLayout title="Who sees my position" onBack={onBack}>
      <Notice
        icon="shield-checkmark"
        tone="success"
        message="Your position is shared only while you are in an operation. Squadgrid never asks for your name, email or phone number."
      />
      {SECTIONS.map(({ label, rules }) => (
        <Section key={label} label={label}>
          <Card hasDividers>
            {rules.map(({ icon, title, description }) => (
              <ListRow
                key={title}
                title={title}
                description={description}
                leading={<Icon name={icon} />}
              />
            ))}
          </Card>
        </Section>
      ))}
    </ScreenLayout>
  );
}
