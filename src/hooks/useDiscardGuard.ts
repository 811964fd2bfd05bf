/** Asks before the header's Back button, Android Back or an iOS swipe discards an edited form. */

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showNoticeToast } from '../services/toasts';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Props for `DiscardDialog`. */
export interface DiscardGuard {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** After a save, leave the screen with `reset` or `popTo`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      Keyboard.dismiss();
      setPendingAction(action);
    } else if (action.type === 'POP_TO_TOP') {
      // An SOS asks for the map, perhaps from a closing modal, over which iOS presents no dialog.
      showNoticeToast('Save or discard your changes to see the map');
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
