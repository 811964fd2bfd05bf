/** A modal sheet at the bottom edge. Without `onDismiss` it blocks the screen. */

import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
  onDismiss?: () => void;
  onShow?: () => void;
}

export function BottomSheet({
  isVisible,
  onDismiss,
  onShow,
  ...panelProps
}: BottomSheetProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      isVisible={isVisible}
      justifyContent="flex-end"
      keyboardVerticalOffset={panelProps.footer ? -insets.bottom : 0}
      onDismiss={onDismiss}
      onShow={onShow}
    >
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}
