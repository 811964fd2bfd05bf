/** The markers of the other visible players. */

import type { JSX } from 'react';

import type { Position } from '../../core/geo';
import type { PlacedMarker } from '../../core/markers';
import type { Force, Player } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { PlayerMarker } from './PlayerMarker';
import { Z_INDEXES } from './zIndexes';

export interface PlayerMarkersProps {
  markers: readonly PlacedMarker<Player & Position>[];
  forces: readonly Force[];
  ownForceId: string;
  /** True while positions may be outdated; greys every marker. */
  isFrozen: boolean;
}

export function PlayerMarkers({
  markers,
  forces,
  ownForceId,
  isFrozen,
}: PlayerMarkersProps): JSX.Element[] {
  const colorByForceId = new Map(forces.map((force) => [force.id, force.color]));
  return markers.map(({ player, isOwnUnit, label }) => {
    const zIndex = isOwnUnit ? Z_INDEXES.ownUnitMarker : Z_INDEXES.playerMarker;
    return (
      <PlayerMarker
        // A different zIndex needs a new native marker.
        key={`${player.playerNumber}:${zIndex}`}
        callsign={player.displayCallsign}
        lat={player.lat}
        lng={player.lng}
        color={isFrozen ? colors.frozen : (colorByForceId.get(player.forceId) ?? colors.primary)}
        shape={player.forceId === ownForceId ? 'circle' : 'diamond'}
        labelSide={label?.side}
        zIndex={zIndex}
      />
    );
  });
}
