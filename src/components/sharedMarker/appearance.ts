import type { SharedMarkerKind } from '../../services/api/schema.generated';
import { colors } from '../../styles/theme';
import type { IconName } from '../common';

interface KindAppearance {
  name: string;
  icon: IconName;
  color: string;
}

export const APPEARANCE_BY_KIND: Record<SharedMarkerKind, KindAppearance> = {
  enemy: { name: 'Enemy', icon: 'eye', color: colors.danger },
  objective: { name: 'Objective', icon: 'flag', color: colors.objectiveMarker },
  rally: { name: 'Rally', icon: 'people', color: colors.success },
  danger: { name: 'Danger', icon: 'warning', color: colors.dangerMarker },
};
