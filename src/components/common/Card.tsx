/** A white card, optionally with a colored left stripe. It adds no padding. */

import { Children, Fragment, isValidElement, type JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows } from '../../styles';

export interface CardProps extends ViewProps {
  stripeColor?: string;
  /** Draws a line between the children. */
  hasDividers?: boolean;
}

export function Card({
  stripeColor,
  hasDividers = false,
  style,
  children,
  ...viewProps
}: CardProps): JSX.Element {
  const stripe = stripeColor !== undefined && { borderLeftWidth: 4, borderLeftColor: stripeColor };
  return (
    <View style={[styles.card, stripe, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {hasDividers && index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radius.card, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.divider },
});
