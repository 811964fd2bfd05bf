/** A row of a `Card` with the platform's switch. The whole row toggles, for a gloved thumb. */

import type { JSX } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../../styles';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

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
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              thumbColor={colors.surface}
              trackColor={{ false: colors.switchTrack, true: colors.primary }}
              ios_backgroundColor={colors.switchTrack}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
