/** The markers of every other visible player. */

import type { JSX } from 'react';

import type { Position } from '../../core/geo';
import type { Force, Player } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { PlayerMarker } from './PlayerMarker';

export interface PlayerMarkersProps {
  players: readonly (Player & Position)[];
  forces: readonly Force[];
  ownForceId: string;
  /** True while positions may be outdated; greys every marker. */
  isFrozen: boolean;
}

export function PlayerMarkers({
  players,
  forces,
  ownForceId,
  isFrozen,
}: PlayerMarkersProps): JSX.Element[] {
  const colorByForceId = new Map(forces.map((force) => [force.id, force.color]));
  return players.map((player) => (
    <PlayerMarker
      key={player.playerNumber}
      callsign={player.displayCallsign}
      lat={player.lat}
      lng={player.lng}
      color={isFrozen ? colors.frozen : (colorByForceId.get(player.forceId) ?? colors.primary)}
      shape={player.forceId === ownForceId ? 'circle' : 'diamond'}
    />
  ));
}
