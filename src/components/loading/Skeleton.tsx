/** Pulses a group of placeholder shapes, and presents it to screen readers as one progress bar. */

import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';

const PULSE_DURATION_MS = 1_400;

export interface SkeletonProps {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Skeleton({ label, style, children }: SkeletonProps): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true })
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}
