/** The searchable list of forces, units and players. */

import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { useState, type JSX, type ReactElement, type ReactNode } from 'react';

import type { Position } from '../../core/geo';
import { formatPlayerStatus, isPlayerCurrent, isVisiblePlayer } from '../../core/roster';
import type { Operation, Player, RosterEntry } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { IconButton, Notice, TextField } from '../common';
import { PlayerRow } from './PlayerRow';
import { RosterList } from './RosterList';

const MIN_SEARCHABLE_PLAYER_COUNT = 10;

function normalizeForSearch(text: string): string {
  return deburr(text).trim().toLowerCase();
}

export interface RosterProps {
  operation: Operation;
  /** Includes `ownPlayer` and stale players. */
  players: readonly (Player | RosterEntry)[];
  ownPlayer: Player;
  ownPosition: Position | null;
  nowMs: number;
  header: ReactNode;
  footer: ReactElement | null;
  onSelectPlayer: (playerNumber: number) => void;
}

export function Roster({
  operation,
  players,
  ownPlayer,
  ownPosition,
  nowMs,
  header,
  footer,
  onSelectPlayer,
}: RosterProps): JSX.Element {
  const [search, setSearch] = useState('');
  const searchKey = normalizeForSearch(search);
  const isSearching = searchKey !== '';
  const matchingPlayers = isSearching
    ? players.filter((player) => normalizeForSearch(player.displayCallsign).includes(searchKey))
    : players;
  // Sorted by name, not distance, so that a row does not move under the user's finger.
  const sortedPlayers = sortBy(matchingPlayers, [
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
            <TextField
              role="searchbox"
              label="Search players"
              placeholder="Search players"
              isLabelHidden
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              value={search}
              trailing={
                search !== '' && (
                  <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color={colors.textSecondary}
                    onPress={() => setSearch('')}
                  />
                )
              }
              onChangeText={setSearch}
            />
          )}
          {header}
          {sortedPlayers.length === 0 && (
            <Notice icon="search" message="No player has that callsign." />
          )}
        </>
      }
      footer={isSearching ? null : footer}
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
