/** A search result. Its distance tells apart two villages that share a name and a region. */

import type { JSX } from 'react';

import { calculateDistanceMeters, type Position } from '../../core/geo';
import { colors } from '../../styles';
import { AppText, Icon, ListRow, Touchable, type IconName } from '../common';

function formatWholeKilometers(meters: number): string {
  return meters < 1_000 ? '< 1 km' : `${Math.round(meters / 1_000)} km`;
}

export interface DestinationRowProps {
  icon: IconName;
  title: string;
  description: string;
  position: Position;
  ownPosition: Position | null;
  onSelect: (position: Position) => void;
}

export function DestinationRow({
  icon,
  title,
  description,
  position,
  ownPosition,
  onSelect,
}: DestinationRowProps): JSX.Element {
  const distance =
    ownPosition && formatWholeKilometers(calculateDistanceMeters(ownPosition, position));
  return (
    <Touchable
      aria-label={[title, description, distance].filter(Boolean).join(', ')}
      onPress={() => onSelect(position)}
    >
      <ListRow
        title={title}
        description={description}
        leading={<Icon name={icon} />}
        trailing={
          <AppText variant="caption" color={colors.textSecondary}>
            {distance}
          </AppText>
        }
      />
    </Touchable>
  );
}
