/** Explains why the join form has no password field, or only one force. */

import type { JSX } from 'react';

import type { Operation } from '../../services/api/schema.generated';
import { Notice } from '../common';

export interface AdmissionNoticeProps {
  operation: Operation;
  isNewOperation: boolean;
  isInvited: boolean;
}

export function AdmissionNotice({
  operation,
  isNewOperation,
  isInvited,
}: AdmissionNoticeProps): JSX.Element | null {
  if (isNewOperation) {
    return (
      <Notice
        icon="checkmark-circle"
        tone="success"
        message="Your operation is in the lobby. Now pick the unit you play in."
      />
    );
  }
  if (isInvited) {
    return (
      <Notice
        icon="checkmark-circle"
        tone="success"
        message="You're invited, so you need no password. Just pick your unit."
      />
    );
  }
  if (operation.isCommander) {
    return (
      <Notice
        icon="star"
        tone="action"
        message="You command this operation, so you need no password."
      />
    );
  }
  if (operation.areForcesLocked) {
    return (
      <Notice
        icon="lock-closed"
        tone="warning"
        message="Forces are locked. You can return to your own force."
      />
    );
  }
  return null;
}
