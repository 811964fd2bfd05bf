/** Opened from Settings and from the Lobby's location sheet. */

import type { JSX } from 'react';

import { PrivacyScreen } from '../../screens/PrivacyScreen';
import type { RouteProps } from '../types';

export function PrivacyWrapper({ navigation }: RouteProps<'Privacy'>): JSX.Element {
  return <PrivacyScreen onBack={navigation.goBack} />;
}
