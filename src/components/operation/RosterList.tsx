/** Forces and their units, which expand to list players. Virtualized: a unit can hold hundreds. */

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { useState, type JSX, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Force, Unit } from '../../services/api/schema.generated';
import { colors, radius, spacing } from '../../styles';
import { ForceHeading } from './ForceHeading';
import { UnitRow } from './UnitRow';

interface ListedPlayer {
  playerNumber: number;
  unitId: string;
}

type Row<TPlayer> = { key: string; unit: Unit } | { key: string; player: TPlayer };

export interface RosterListProps<TPlayer extends ListedPlayer> {
  forces: readonly Force[];
  /** In display order. */
  players: readonly TPlayer[];
  /** Starts expanded. */
  ownUnitId: string;
  /** Expands the units that contain any of `players`, and hides the others. */
  isFiltered: boolean;
  header: ReactElement | null;
  footer: ReactElement | null;
  renderPlayer: (player: TPlayer) => ReactElement;
}

export function RosterList<TPlayer extends ListedPlayer>({
  forces,
  players,
  ownUnitId,
  isFiltered,
  header,
  footer,
  renderPlayer,
}: RosterListProps<TPlayer>): JSX.Element {
  const insets = useSafeAreaInsets();
  const [expandedUnitIds, setExpandedUnitIds] = useState([ownUnitId]);
  const playersByUnitId = groupBy(players, 'unitId');

  const listUnitRows = (unit: Unit): Row<TPlayer>[] => {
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
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}

      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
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
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, marginTop: spacing.md },
  footer: { paddingTop: spacing.md },
  cardSegment: { borderLeftWidth: 4, backgroundColor: colors.surface },
  cardTop: {
    marginTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cardBottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, backgroundColor: colors.divider },
});
