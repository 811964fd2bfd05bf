/** Forces and their units, which expand to list players. Virtualized: a unit can hold hundreds. */

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { useState, type JSX, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Force, Player, RosterEntry, Unit } from '../../services/api/schema.generated';
import { colors, radius, spacing } from '../../styles';
import { ForceHeading } from './ForceHeading';
import { UnitRow } from './UnitRow';

type ListedPlayer = Player | RosterEntry;

type Row = { key: string; unit: Unit } | { key: string; player: ListedPlayer };

export interface RosterListProps {
  forces: readonly Force[];
  /** In display order. */
  players: readonly ListedPlayer[];
  /** Starts expanded. */
  ownUnitId: string;
  /** Expands the units that contain any of `players`, and hides the others. */
  isFiltered: boolean;
  header: ReactElement;
  renderPlayer: (player: ListedPlayer) => ReactElement;
}

export function RosterList({
  forces,
  players,
  ownUnitId,
  isFiltered,
  header,
  renderPlayer,
}: RosterListProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const [expandedUnitIds, setExpandedUnitIds] = useState([ownUnitId]);
  const playersByUnitId = groupBy(players, 'unitId');

  const listUnitRows = (unit: Unit): Row[] => {
    if (isFiltered && !(unit.id in playersByUnitId)) return [];
    const listedPlayers =
      isFiltered || expandedUnitIds.includes(unit.id) ? (playersByUnitId[unit.id] ?? []) : [];
    return [
      { key: unit.id, unit },
      ...listedPlayers.map((player) => ({ key: String(player.playerNumber), player })),
    ];
  };

  return (
    <SectionList
      sections={forces
        .map((force) => ({
          key: force.id,
          force,
          data: force.units.flatMap(listUnitRows),
        }))
        .filter(({ data }) => data.length > 0)}
      initialNumToRender={20}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap below `header` only if that renders something. */}
          <View />
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderSectionHeader={({ section: { force } }) => (
        <View style={[styles.cardSegment, styles.cardTop, { borderLeftColor: force.color }]}>
          <ForceHeading force={force} summary={`${sumBy(force.units, 'activeCount')} active`} />
        </View>
      )}
      renderItem={({ item: row, index, section: { force, data } }) => (
        <View
          style={[
            styles.cardSegment,
            index === data.length - 1 && styles.cardBottom,
            { borderLeftColor: force.color },
          ]}
        >
          <View style={styles.divider} />
          {'player' in row ? (
            renderPlayer(row.player)
          ) : (
            <UnitRow
              unit={row.unit}
              forceName={force.name}
              isExpandable={!isFiltered && row.unit.id in playersByUnitId}
              isExpanded={expandedUnitIds.includes(row.unit.id)}
              onToggle={() => setExpandedUnitIds(xor(expandedUnitIds, [row.unit.id]))}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md },
  cardSegment: { borderLeftWidth: 4, backgroundColor: colors.surface },
  cardTop: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
