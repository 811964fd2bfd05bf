/** A force's heading above one row per unit. */

import type { JSX, ReactNode } from 'react';

import { Card } from '../common';
import { ForceHeading, type ForceHeadingProps } from './ForceHeading';

export interface ForceCardProps {
  force: ForceHeadingProps['force'];
  children: ReactNode;
}

export function ForceCard({ force, children }: ForceCardProps): JSX.Element {
  return (
    <Card role="group" aria-label={force.name} stripeColor={force.color} hasDividers>
      <ForceHeading force={force} />
      {children}
    </Card>
  );
}
