/** A full screen with the brand on navy above a white panel. The brand shrinks for the keyboard. */

import { StatusBar } from 'expo-status-bar';
import { useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles';
import { AppText, SheetPanel } from '../common';
import { GridBackdrop } from './GridBackdrop';
import { Logo } from './Logo';
import { Wordmark } from './Wordmark';

const MIN_STACKED_HERO_HEIGHT = 250;

export interface HeroLayoutProps {
  title?: string;
  children: ReactNode;
}

export function HeroLayout({ title, children }: HeroLayoutProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <GridBackdrop />
      <View
        style={[styles.hero, isCompact && styles.compactHero]}
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height < MIN_STACKED_HERO_HEIGHT)
        }
      >
        <Logo size={isCompact ? 44 : 132} />
        <Wordmark size={isCompact ? 'regular' : 'large'} />
        {!isCompact && (
          <AppText color={colors.textSecondaryOnDark} align="center">
            Your whole team on one field map.
          </AppText>
        )}
      </View>
      <SheetPanel title={title}>{children}</SheetPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  compactHero: { flexDirection: 'row' },
});
