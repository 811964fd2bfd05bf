/** A labelled group of cards or controls. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { SectionLabel } from './SectionLabel';

export interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): JSX.Element {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
