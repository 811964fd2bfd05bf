/** Reads the compass here, so that its frequent updates render only the own marker. */

import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';

import { OwnPosition, type OwnPositionProps } from '../../components/map';
import { useHeading } from '../../hooks/useHeading';

export function OwnPositionWrapper({ field }: Pick<OwnPositionProps, 'field'>): JSX.Element {
  const headingDegrees = useHeading(useIsFocused());
  return <OwnPosition field={field} headingDegrees={headingDegrees} />;
}
