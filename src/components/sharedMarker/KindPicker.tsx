/** The four kinds of shared marker as radio buttons. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharedMarkerFormSchema } from '../../core/sharedMarker';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { SharedMarkerKind } from '../../services/api/schema.generated';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { APPEARANCE_BY_KIND } from './appearance';

export interface KindPickerProps {
  selectedKind: SharedMarkerKind;
  onSelect: (kind: SharedMarkerKind) => void;
}

export function KindPicker({ selectedKind, onSelect }: KindPickerProps): JSX.Element {
  const isLandscape = useIsLandscape();
  return (
    <View role="radiogroup" aria-label="Kind of marker" style={styles.row}>
      {sharedMarkerFormSchema.shape.kind.options.map((kind) => {
        const { name, icon, color } = APPEARANCE_BY_KIND[kind];
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={[
              styles.option,
              isLandscape && styles.landscapeOption,
              isSelected && { borderColor: color, backgroundColor: color },
            ]}
            onPress={() => onSelect(kind)}
          >
            <Icon name={icon} size={26} color={isSelected ? colors.textOnDark : color} />
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={isSelected ? colors.textOnDark : colors.text}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  landscapeOption: { minHeight: touchTarget.map, flexDirection: 'row', gap: spacing.sm },
});
