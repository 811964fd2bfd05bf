/** A row of a `Card` with the platform's switch. The whole row toggles, for a gloved thumb. */

import type { JSX } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, opacity, radius } from '../../styles';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'leading'> {
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  isDisabled = false,
  onValueChange,
  ...rowProps
}: SwitchRowProps): JSX.Element {
  return (
    <View style={isDisabled && styles.disabled}>
      <Pressable
        role="switch"
        aria-label={rowProps.title}
        aria-checked={value}
        accessibilityHint={rowProps.description}
        disabled={isDisabled}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        onPress={() => onValueChange(!value)}
      />
      {/* A sibling of the control, so that no control is nested in another. */}
      <View aria-hidden style={styles.content}>
        <ListRow
          {...rowProps}
          trailing={
            <Switch
              value={value}
              thumbColor={colors.surface}
              trackColor={{ false: colors.switchTrack, true: colors.primary }}
              ios_backgroundColor={colors.switchTrack}
              style={styles.switch}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
  pressed: { borderRadius: radius.card, backgroundColor: colors.tint },
  content: { pointerEvents: 'none' },
  // On iOS the default is `flex-start`.
  switch: { alignSelf: 'center' },
});
