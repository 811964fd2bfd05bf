/** Gives a repeated request the same id, so that a lost response creates no duplicate. */

import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useRef } from 'react';

export interface RequestIdSource {
  /** Returns the previous id if `content` equals the previous content, and otherwise a new one. */
  getRequestId: (content: unknown) => string;
  resetRequestId: () => void;
}

export function useRequestId(): RequestIdSource {
  const lastRequestRef = useRef<{ id: string; content: unknown }>(null);
  return {
    getRequestId: (content) => {
      if (lastRequestRef.current === null || !isEqual(lastRequestRef.current.content, content)) {
        lastRequestRef.current = { id: randomUUID(), content };
      }
      return lastRequestRef.current.id;
    },
    resetRequestId: () => {
      lastRequestRef.current = null;
    },
  };
}
