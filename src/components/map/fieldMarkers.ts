/**
 * Decides how each SOS, shared marker and player looks on the map. It bypasses index files that
 * load React Native, so that the benchmark can run it in Node.
 */

import truncate from 'lodash/truncate';

import type { Position } from '../../core/geo';
import { areMarkersFrozen } from '../../core/location';
import type { ClusterItem, MarkerItem } from '../../core/markers';
import { formatAge } from '../../core/time';
import type { FieldState } from '../../hooks/useFieldState';
import type { Alert, Player, SharedMarker } from '../../services/api/schema.generated';
import { colors } from '../../styles/theme';
import { APPEARANCE_BY_KIND } from '../sharedMarker/appearance';
import type { SymbolMarkerProps } from './SymbolMarker';
import { Z_INDEXES } from './zIndexes';

const PLAYER_SYMBOL_SIZE = 18;
const HIT_SYMBOL_SIZE = 22;
const SQUARE_SYMBOL_SIZE = 28;
const MAX_LABEL_NOTE_LENGTH = 18;

export type MarkerSubject =
  { name: 'player'; playerNumber: number } | { name: 'sharedMarker'; markerId: string };

export interface FieldMarker extends ClusterItem, MarkerItem, SymbolMarkerProps {
  id: string;
  /** The card that a tap opens. An SOS and a cluster have none. */
  subject?: MarkerSubject;
}

function buildSosMarkers({ id, lat, lng, senderCallsign }: Alert): FieldMarker[] {
  if (lat === null || lng === null) return [];
  return [
    {
      id,
      testID: 'sos-marker',
      lat,
      lng,
      hasPriority: true,
      zIndex: Z_INDEXES.sosMarker,
      shape: 'square',
      symbolSize: SQUARE_SYMBOL_SIZE,
      color: colors.danger,
      icon: 'medkit',
      labelText: `SOS · ${senderCallsign}`,
      labelColor: colors.danger,
    },
  ];
}

function buildSharedMarker(marker: SharedMarker, labelColor: string, nowMs: number): FieldMarker {
  const { name, icon, color } = APPEARANCE_BY_KIND[marker.kind];
  const title = truncate(marker.note ?? name, { length: MAX_LABEL_NOTE_LENGTH, omission: '…' });
  return {
    id: marker.id,
    subject: { name: 'sharedMarker', markerId: marker.id },
    testID: 'shared-marker',
    clusterKey: 'sharedMarker',
    lat: marker.lat,
    lng: marker.lng,
    hasPriority: true,
    zIndex: Z_INDEXES.sharedMarker,
    shape: 'square',
    symbolSize: SQUARE_SYMBOL_SIZE,
    color,
    icon,
    labelText:
      marker.expiresAt === null ? title : `${title} · ${formatAge(marker.createdAt, nowMs)}`,
    labelColor,
  };
}

function buildPlayerMarker(
  player: Player & Position,
  ownPlayer: Player | null,
  color: string
): FieldMarker {
  const { playerNumber, displayCallsign, isHit } = player;
  const isOwnUnit = player.unitId === ownPlayer?.unitId;
  return {
    id: String(playerNumber),
    subject: { name: 'player', playerNumber },
    testID: 'player-marker',
    clusterKey: player.forceId,
    lat: player.lat,
    lng: player.lng,
    hasPriority: isOwnUnit,
    zIndex: isOwnUnit ? Z_INDEXES.ownUnitMarker : Z_INDEXES.playerMarker,
    shape: player.forceId === ownPlayer?.forceId ? 'circle' : 'diamond',
    symbolSize: isHit ? HIT_SYMBOL_SIZE : PLAYER_SYMBOL_SIZE,
    color,
    icon: isHit ? 'skull' : undefined,
    labelText: isHit ? `${displayCallsign} · Hit` : displayCallsign,
    labelColor: isHit ? colors.navy : color,
  };
}

/** Returns the markers in the order in which they choose a side for their labels. */
export function listFieldMarkers({
  operation,
  ownPlayer,
  otherPlayers,
  sharedMarkers,
  sosAlerts,
  linkStatus,
  nowMs,
}: Pick<
  FieldState,
  | 'operation'
  | 'ownPlayer'
  | 'otherPlayers'
  | 'sharedMarkers'
  | 'sosAlerts'
  | 'linkStatus'
  | 'nowMs'
>): FieldMarker[] {
  const isFrozen = areMarkersFrozen(linkStatus);
  const getForceColor = (forceId: string): string =>
    operation?.forces.find(({ id }) => id === forceId)?.color ?? colors.primary;

  return [
    ...sosAlerts.flatMap(buildSosMarkers),
    ...sharedMarkers.map((marker) => {
      // Only a marshal sees another force's markers.
      const isOwnForce = marker.forceId === ownPlayer?.forceId;
      return buildSharedMarker(
        marker,
        isOwnForce ? colors.navy : getForceColor(marker.forceId),
        nowMs
      );
    }),
    ...otherPlayers.map((player) =>
      buildPlayerMarker(player, ownPlayer, isFrozen ? colors.frozen : getForceColor(player.forceId))
    ),
  ];
}
