/** The line to the target. It is solid because dash lengths differ between iOS and Android. */

import type { JSX } from 'react';

import type { Position } from '../../core/geo';
import { useServices } from '../../state/ServicesContext';
import { colors } from '../../styles';
import { convertToLatLng } from './coordinates';
import { Z_INDEXES } from './zIndexes';

export interface TargetLineProps {
  from: Position;
  to: Position;
}

export function TargetLine({ from, to }: TargetLineProps): JSX.Element {
  const { Polyline } = useServices().device.map;
  const coordinates = [from, to].map(convertToLatLng);
  return (
    <>
      <Polyline
        geodesic
        coordinates={coordinates}
        strokeColor={colors.navy}
        strokeWidth={5}
        zIndex={Z_INDEXES.targetLineOutline}
      />
      <Polyline
        testID="target-line"
        geodesic
        coordinates={coordinates}
        strokeColor={colors.target}
        strokeWidth={3}
        zIndex={Z_INDEXES.targetLine}
      />
    </>
  );
}
