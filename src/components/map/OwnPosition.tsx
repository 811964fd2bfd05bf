/** The own marker with its accuracy circle. An outdated fix is grey and has no circle. */

import type { JSX } from 'react';

import type { FieldState } from '../../hooks/useFieldState';
import { colors } from '../../styles';
import { AccuracyCircle } from './AccuracyCircle';
import { OwnMarker } from './OwnMarker';

export interface OwnPositionProps {
  field: FieldState;
  headingDegrees: number | null;
}

export function OwnPosition({ field, headingDegrees }: OwnPositionProps): JSX.Element | null {
  const { operation, ownPlayer, ownFix, isFixCurrent } = field;
  if (!ownFix) return null;
  const force = operation?.forces.find(({ id }) => id === ownPlayer?.forceId);
  const color = isFixCurrent ? (force?.color ?? colors.primary) : colors.frozen;
  return (
    <>
      {isFixCurrent && <AccuracyCircle fix={ownFix} />}
      <OwnMarker position={ownFix} color={color} headingDegrees={headingDegrees} />
    </>
  );
}
