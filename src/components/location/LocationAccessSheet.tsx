/**
 * Covers its parent until precise location is available. It is not a native modal, so that a
 * dialog can open above it on iOS and Android Back still reaches the screen.
 */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocationAccess } from '../../core/location';
import { colors } from '../../styles';
import { ActionButton, SheetPanel, StateMessage, type StateMessageProps } from '../common';

type BlockedAccess = Exclude<LocationAccess, 'granted'>;

const PERMISSION_EXPLANATION: StateMessageProps = {
  icon: 'navigate',
  title: 'Location is needed to play',
  message:
    "Squadgrid puts you on your team's map. Your position is shared only while you are in an operation.",
};

const EXPLANATION_BY_ACCESS: Record<BlockedAccess, StateMessageProps> = {
  undetermined: PERMISSION_EXPLANATION,
  denied: PERMISSION_EXPLANATION,
  approximate: {
    icon: 'locate',
    title: 'Precise location is needed',
    message:
      'An approximate position can be kilometers off. Turn on precise location for Squadgrid so your team can find you.',
  },
  servicesOff: {
    icon: 'location',
    title: 'Location is turned off',
    message:
      "Turn on location in your phone's settings so Squadgrid can put you on your team's map.",
  },
};

/** A null `access` is still being read and blocks nothing, so the sheet does not flash at launch. */
export function isLocationBlocked(access: LocationAccess | null): access is BlockedAccess {
  return access !== null && access !== 'granted';
}

export interface LocationAccessSheetProps {
  access: LocationAccess | null;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
  /** A second button, shown below the main one. */
  children?: ReactNode;
}

export function LocationAccessSheet({
  access,
  onRequestAccess,
  onOpenSettings,
  children,
}: LocationAccessSheetProps): JSX.Element | null {
  const insets = useSafeAreaInsets();
  if (!isLocationBlocked(access)) return null;
  const explanation = EXPLANATION_BY_ACCESS[access];
  return (
    <View
      role="dialog"
      // `View` does not translate `aria-modal` to this prop.
      accessibilityViewIsModal
      aria-label={explanation.title}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <SheetPanel>
        <StateMessage {...explanation}>
          {access === 'undetermined' ? (
            <ActionButton label="Continue" onPress={onRequestAccess} />
          ) : (
            <ActionButton label="Open Settings" onPress={onOpenSettings} />
          )}
          {children}
        </StateMessage>
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
});
