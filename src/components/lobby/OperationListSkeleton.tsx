/** Placeholder rows in the shape of `OperationRow`, shown until the first page arrives. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles';
import { Card } from '../common';
import { Skeleton } from '../loading';

const TITLE_WIDTHS = ['62%', '78%', '54%', '70%'] as const;

export function OperationListSkeleton(): JSX.Element {
  return (
    <Skeleton label="Loading operations" style={styles.list}>
      <View style={[styles.block, styles.heading]} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} stripeColor={colors.divider} style={styles.row}>
          <View style={styles.texts}>
            <View style={[styles.block, styles.title, { width }]} />
            <View style={[styles.block, styles.details]} />
          </View>
          <View style={[styles.block, styles.playerCount]} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: {
    height: 76,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xxl,
  },
  texts: { flex: 1, gap: spacing.md },
  block: { borderRadius: radius.badge, backgroundColor: colors.tint },
  heading: { width: 150, height: 17, backgroundColor: colors.divider },
  title: { height: 18 },
  details: { width: '46%', height: 12 },
  playerCount: { width: 56, height: 30 },
});
