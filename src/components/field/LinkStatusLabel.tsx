/** Says in one word whether the team is receiving this phone's position. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LinkStatus } from '../../core/location';
import { colors, radius } from '../../styles';
import { PanelText } from './PanelText';

const LABEL_BY_STATUS: Record<LinkStatus, string> = {
  connecting: 'CONNECTING',
  waitingForGps: 'NO FIX',
  live: 'LIVE',
  offline: 'OFFLINE',
  gpsLost: 'GPS LOST',
};

export interface LinkStatusLabelProps {
  status: LinkStatus;
}

export function LinkStatusLabel({ status }: LinkStatusLabelProps): JSX.Element {
  const color = status === 'live' ? colors.successOnDark : colors.textSecondaryOnDark;
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <PanelText variant="captionStrong" color={color}>
        {LABEL_BY_STATUS[status]}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
