/** Replaces the app in a build that lacks a required setting, and names the variable to set. */

import type { JSX } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BrandLayout } from '../components/brand';
import { AppText, StateMessage } from '../components/common';
import { colors, radius, spacing } from '../styles';

const CONTENT_BY_SETTING = {
  apiUrl: { icon: 'server-outline', title: 'Server address missing', variableName: 'API_URL' },
  mapsKey: {
    icon: 'map-outline',
    title: 'Google Maps key missing',
    variableName: Platform.OS === 'ios' ? 'GOOGLE_MAPS_IOS_API_KEY' : 'GOOGLE_MAPS_ANDROID_API_KEY',
  },
} as const;

export interface ConfigurationErrorScreenProps {
  missingSetting: 'apiUrl' | 'mapsKey';
}

export function ConfigurationErrorScreen({
  missingSetting,
}: ConfigurationErrorScreenProps): JSX.Element {
  const { icon, title, variableName } = CONTENT_BY_SETTING[missingSetting];
  return (
    <BrandLayout>
      <StateMessage
        icon={icon}
        tone="warning"
        title={title}
        message="Ask whoever built this app for a new build with this setting:"
      >
        <View style={styles.variableBox}>
          <AppText selectable variant="coordinates" color={colors.primary} align="center">
            {variableName}
          </AppText>
        </View>
      </StateMessage>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  variableBox: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
