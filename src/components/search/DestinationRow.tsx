/** A search result. Its distance tells apart two villages that share a name and a region. */

import type { JSX } from 'react';

import { calculateDistanceMeters, type Position } from '../../core/geo';
import { Icon, ListRow, Touchable, type IconName } from '../common';

const INTEGER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** Uses no-break spaces, so that the distance wraps as one word. */
function formatWholeKilometers(meters: number): string {
  return meters < 1_000 ? '<\u00A01\u00A0km' : `${INTEGER_FORMAT.format(meters / 1_000)}\u00A0km`;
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
        description={distance ? `${description} · ${distance}` : description}
        leading={<Icon name={icon} />}
      />
    </Touchable>
  );
}
