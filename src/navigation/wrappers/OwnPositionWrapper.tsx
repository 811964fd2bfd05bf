/** Reads the compass here, so that its frequent updates render only the own marker. */

import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';

import { OwnPosition, type OwnPositionProps } from '../../components/map';
import { useHeading } from '../../hooks/useHeading';
import { useIsLandscape } from '../../hooks/useIsLandscape';

export function OwnPositionWrapper({ field }: Pick<OwnPositionProps, 'field'>): JSX.Element {
  const isFocused = useIsFocused();
  // expo-location reports the heading of the phone's top edge, which points sideways in landscape.
  const isLandscape = useIsLandscape();
  const headingDegrees = useHeading(isFocused && !isLandscape);
  return <OwnPosition field={field} headingDegrees={headingDegrees} />;
}
