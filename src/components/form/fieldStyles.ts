/** Gives a field that opens a picker the outline and text of a `TextField`. */

import { StyleSheet } from 'react-native';

import { colors, fonts, radius } from '../../styles';

export const fieldStyles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  button: {
    minHeight: 50,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  value: { flexShrink: 1, fontFamily: fonts.medium, fontSize: 17 },
});
