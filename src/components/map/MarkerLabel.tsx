/** The name tag under a marker. It ignores the system text size, because its bitmap cannot grow. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_HEIGHT, LABEL_PADDING } from '../../core/markers';
import { colors, radius } from '../../styles';
import { AppText } from '../common';

export interface MarkerLabelProps {
  text: string;
  color: string;
}

export function MarkerLabel({ text, color }: MarkerLabelProps): JSX.Element {
  return (
    <View style={[styles.label, { backgroundColor: color }]}>
      <AppText
        variant="captionStrong"
        color={colors.textOnDark}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING,
    borderRadius: radius.badge,
  },
});
