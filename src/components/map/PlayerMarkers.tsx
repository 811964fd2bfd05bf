/** The markers of every other visible player. */

import type { JSX } from 'react';

import type { Position } from '../../core/geo';
import { placeLabels } from '../../core/markers';
import type { Force, Player } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { PlayerMarker } from './PlayerMarker';
import { Z_INDEXES } from './zIndexes';

export interface PlayerMarkersProps {
  players: readonly (Player & Position)[];
  forces: readonly Force[];
  ownPlayer: Player;
  ownPosition: Position | null;
  zoom: number;
  /** True while positions may be outdated; greys every marker. */
  isFrozen: boolean;
}

export function PlayerMarkers({
  players,
  forces,
  ownPlayer,
  ownPosition,
  zoom,
  isFrozen,
}: PlayerMarkersProps): JSX.Element[] {
  const colorByForceId = new Map(forces.map((force) => [force.id, force.color]));
  const labelSides = placeLabels(players, { zoom, ownUnitId: ownPlayer.unitId, ownPosition });
  return players.map((player) => {
    const zIndex =
      player.unitId === ownPlayer.unitId ? Z_INDEXES.ownUnitMarker : Z_INDEXES.playerMarker;
    return (
      <PlayerMarker
        // A different zIndex needs a new native marker.
        key={`${player.playerNumber}:${zIndex}`}
        callsign={player.displayCallsign}
        lat={player.lat}
        lng={player.lng}
        color={isFrozen ? colors.frozen : (colorByForceId.get(player.forceId) ?? colors.primary)}
        shape={player.forceId === ownPlayer.forceId ? 'circle' : 'diamond'}
        labelSide={labelSides.get(player.playerNumber)}
        zIndex={zIndex}
      />
    );
  });
}
