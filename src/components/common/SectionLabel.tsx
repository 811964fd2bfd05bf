/** The uppercase label above a field or a group of cards. */

import type { JSX } from 'react';

import { colors } from '../../styles';
import { AppText, type AppTextProps } from './AppText';

export type SectionLabelProps = Pick<AppTextProps, 'role' | 'children'>;

export function SectionLabel(props: SectionLabelProps): JSX.Element {
  return <AppText variant="label" color={colors.textSecondary} {...props} />;
}
