/** The uppercase label above a field or a group of cards. */

import type { JSX, ReactNode } from 'react';

import { colors } from '../../styles';
import { AppText } from './AppText';

export interface SectionLabelProps {
  children: ReactNode;
}

export function SectionLabel({ children }: SectionLabelProps): JSX.Element {
  return (
    <AppText variant="label" color={colors.textSecondary}>
      {children}
    </AppText>
  );
}
