/** The area in which the GPS places the user. */

import type { JSX } from 'react';

import type { LocationFix } from '../../core/location';
import { useServices } from '../../state/ServicesContext';
import { colors } from '../../styles';
import { convertToLatLng } from './coordinates';
import { Z_INDEXES } from './zIndexes';

export interface AccuracyCircleProps {
  fix: LocationFix;
}

export function AccuracyCircle({ fix }: AccuracyCircleProps): JSX.Element {
  const { Circle } = useServices().device.map;
  return (
    <Circle
      center={convertToLatLng(fix)}
      radius={fix.accuracyM}
      fillColor={colors.haloFill}
      strokeColor={colors.haloStroke}
      strokeWidth={1}
      zIndex={Z_INDEXES.accuracyCircle}
    />
  );
}
