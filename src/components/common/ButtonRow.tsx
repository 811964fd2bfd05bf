/** Buttons side by side, which wrap when they do not fit. */

import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';

export interface ButtonRowProps {
  children: ReactNode;
}

export function ButtonRow({ children }: ButtonRowProps): JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
