/** The searchable list of forces, units and players. */

import sortBy from 'lodash/sortBy';
import { useState, type JSX, type ReactNode } from 'react';

import type { Position } from '../../core/geo';
import {
  formatPlayerStatus,
  isPlayerCurrent,
  isVisiblePlayer,
  searchPlayers,
} from '../../core/roster';
import type { Operation, Player, RosterEntry } from '../../services/api/schema.generated';
import { Notice } from '../common';
import { PlayerRow } from './PlayerRow';
import { RosterList } from './RosterList';
import { RosterSearchField } from './RosterSearchField';

const MIN_SEARCHABLE_PLAYER_COUNT = 10;

export interface RosterProps {
  operation: Operation;
  /** Includes `ownPlayer` and stale players. */
  players: readonly (Player | RosterEntry)[];
  ownPlayer: Player;
  ownPosition: Position | null;
  nowMs: number;
  notices: ReactNode;
  /** Rendered above the first force, and hidden during a search. */
  controls: ReactNode;
  onSelectPlayer: (playerNumber: number) => void;
}

export function Roster({
  operation,
  players,
  ownPlayer,
  ownPosition,
  nowMs,
  notices,
  controls,
  onSelectPlayer,
}: RosterProps): JSX.Element {
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';
  // Sorted by name, not distance, so that a row does not move under the user's finger.
  const sortedPlayers = sortBy(searchPlayers(players, search), [
    (player) => player !== ownPlayer,
    (player) => player.displayCallsign.toLowerCase(),
  ]);

  const describePlayer = (player: Player | RosterEntry): string => {
    const isOwnPlayer = player === ownPlayer;
    const parts = [
      isOwnPlayer && 'You',
      isOwnPlayer && operation.isCommander && 'Commander',
      player.isMarshal && 'Marshal',
      isVisiblePlayer(player) && player.isHit && 'Hit',
      !isOwnPlayer && formatPlayerStatus(player, ownPosition, nowMs),
    ];
    return parts.filter(Boolean).join(' · ');
  };

  return (
    <RosterList
      forces={operation.forces}
      players={sortedPlayers}
      ownUnitId={ownPlayer.unitId}
      isFiltered={isSearching}
      header={
        <>
          {(players.length >= MIN_SEARCHABLE_PLAYER_COUNT || search !== '') && (
            <RosterSearchField search={search} onSearchChange={setSearch} />
          )}
          {notices}
          {!isSearching && controls}
          {sortedPlayers.length === 0 && (
            <Notice icon="search" message="No player has that callsign." />
          )}
        </>
      }
      renderPlayer={(player) => (
        <PlayerRow
          callsign={player.displayCallsign}
          status={describePlayer(player)}
          isActive={isPlayerCurrent(player, nowMs)}
          onPress={() => onSelectPlayer(player.playerNumber)}
        />
      )}
    />
  );
}
