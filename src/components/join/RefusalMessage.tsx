/** Why the operation cannot be joined, and what to do next. */

import type { JSX } from 'react';

import type { JoinRefusal } from '../../core/operation';
import { StateMessage, type StateMessageProps } from '../common';

const CONTENT_BY_REFUSAL: Record<JoinRefusal, StateMessageProps> = {
  ended: {
    icon: 'flag-outline',
    title: 'Operation ended',
    message: 'It can no longer be joined. Pick another one in the lobby.',
  },
  removed: {
    icon: 'person-remove-outline',
    tone: 'danger',
    title: "You can't rejoin",
    message: 'The commander removed you from this operation.',
  },
  forcesLocked: {
    icon: 'lock-closed-outline',
    tone: 'warning',
    title: 'Forces are locked',
    message: 'Nobody can join or change force right now. Ask the commander to unlock them.',
  },
  inviteReplaced: {
    icon: 'qr-code-outline',
    tone: 'warning',
    title: "This invite doesn't work",
    message:
      'It was replaced, or is for another Squadgrid server. Ask the commander for the current code.',
  },
};

export interface RefusalMessageProps {
  refusal: JoinRefusal;
}

export function RefusalMessage({ refusal }: RefusalMessageProps): JSX.Element {
  return <StateMessage isCentered {...CONTENT_BY_REFUSAL[refusal]} />;
}
