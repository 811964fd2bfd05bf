/** Asks before the header's Back button, Android Back or an iOS swipe discards an edited form. */

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO_TOP'];

/** Props for `DiscardDialog`. */
export interface DiscardGuard {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Intercepts only back actions: after a save, leave the screen with `reset` or `popTo`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      Keyboard.dismiss();
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function confirmDiscard(): void {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    isVisible: pendingAction !== null,
    onConfirm: confirmDiscard,
    onCancel: () => setPendingAction(null),
  };
}
