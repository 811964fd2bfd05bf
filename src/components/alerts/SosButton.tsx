/** Raises an SOS when it is held, and fills up meanwhile. An accidental touch does nothing. */

import { useEffect, useEffectEvent, useRef, useState, type JSX } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { AppText, Touchable } from '../common';

const HOLD_DURATION_MS = 2_000;
/** How far a shaking or gloved finger may slide off the button without ending the hold. */
const PRESS_RETENTION_POINTS = 80;

export interface SosButtonProps {
  /** A full-width button with its instruction as the label, for use in a sheet. */
  isWide?: boolean;
  onRaise: () => void;
  /** Called when a press ends before the hold is complete. */
  onTap?: () => void;
}

export function SosButton({ isWide = false, onRaise, onTap }: SosButtonProps): JSX.Element {
  const [isHeld, setIsHeld] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const hasRaisedRef = useRef(false);
  const label = isWide ? 'Hold for 2 s to send SOS' : 'SOS';

  const completeHold = useEffectEvent(() => {
    hasRaisedRef.current = true;
    setIsHeld(false);
    onRaise();
  });

  // Not `onLongPress`, which React Native abandons once the finger has moved 10 points.
  useEffect(() => {
    if (!isHeld) return;
    hasRaisedRef.current = false;
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    return () => {
      clearTimeout(timeoutId);
      progress.setValue(0);
    };
  }, [isHeld, progress]);

  function handlePress(): void {
    if (!hasRaisedRef.current) onTap?.();
  }

  const fill = (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { transform: [{ scaleX: progress }] }]}
    />
  );

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        accessibilityHint="For a real injury. Hold for 2 seconds, or choose the action Send SOS now."
        accessibilityActions={[{ name: 'raiseSos', label: 'Send SOS now' }]}
        pressRetentionOffset={PRESS_RETENTION_POINTS}
        cancelable={false}
        style={[styles.button, isWide ? styles.wide : shadows.floating]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'raiseSos' && onRaise()
        }
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onPress={handlePress}
      >
        {fill}
        <AppText
          variant={isWide ? 'button' : 'cardTitle'}
          color={colors.textOnDark}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </Touchable>
      {/* The finger covers the small button, so its progress is repeated beside it. */}
      {isHeld && !isWide && (
        <View style={[styles.button, styles.progress]}>
          {fill}
          <AppText variant="bodyStrong" color={colors.textOnDark} align="center">
            Keep holding
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none', zIndex: 1 },
  button: {
    minWidth: touchTarget.map,
    minHeight: touchTarget.map,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.danger,
  },
  wide: { paddingHorizontal: spacing.sm, borderRadius: radius.card },
  progress: {
    pointerEvents: 'none',
    position: 'absolute',
    left: touchTarget.map + spacing.sm,
    width: 160,
  },
  fill: { transformOrigin: 'left', backgroundColor: colors.navy },
});
