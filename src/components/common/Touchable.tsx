/** The base of every control: a button role, and pressed and disabled feedback. */

import type { JSX } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity } from '../../styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): JSX.Element {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      onPress={() => onPress?.()}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
