/** The outline of the join form, shown while the operation loads. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles';
import { Skeleton } from '../loading';

export function JoinSkeleton(): JSX.Element {
  return (
    <Skeleton label="Loading operation">
      <View style={styles.label} />
      <View style={styles.forces}>
        <View style={styles.force} />
        <View style={styles.force} />
      </View>
      <View style={styles.label} />
      <View style={styles.field} />
      <View style={styles.label} />
      <View style={styles.field} />
    </Skeleton>
  );
}

const block = { borderRadius: radius.card, backgroundColor: colors.divider };

const styles = StyleSheet.create({
  label: { ...block, width: 72, height: 13, marginTop: 2, marginBottom: 10 },
  forces: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.lg },
  force: { ...block, flex: 1, height: 108 },
  field: { ...block, height: 52, marginBottom: spacing.lg },
});
