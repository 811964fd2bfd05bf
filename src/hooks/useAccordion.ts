import { useState } from 'react';

export interface Accordion {
  expandedKey: string | null;
  toggleItem: (key: string) => void;
}

/** Expands at most one item: the first of `keys` that appeared after the user's last toggle. */
export function useAccordion(keys: readonly string[]): Accordion {
  const [lastToggle, setLastToggle] = useState<{
    keys: readonly string[];
    expandedKey: string | null;
  }>({
    keys: [],
    expandedKey: null,
  });
  const expandedKey = keys.find((key) => !lastToggle.keys.includes(key)) ?? lastToggle.expandedKey;

  return {
    expandedKey,
    toggleItem: (key) => setLastToggle({ keys, expandedKey: key === expandedKey ? null : key }),
  };
}
