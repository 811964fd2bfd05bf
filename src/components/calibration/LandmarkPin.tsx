/** The numbered dot of a marked landmark, the same on the image and on the map. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles';
import { AppText } from '../common';

export const PIN_SIZE = 28;

export interface LandmarkPinProps {
  landmarkNumber: number;
}

export function LandmarkPin({ landmarkNumber }: LandmarkPinProps): JSX.Element {
  return (
    <View style={styles.pin}>
      <AppText variant="captionStrong" color={colors.navy} allowFontScaling={false}>
        {landmarkNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.navy,
    borderRadius: radius.round,
    backgroundColor: colors.target,
  },
});
