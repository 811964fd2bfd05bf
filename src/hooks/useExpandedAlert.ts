import { useState } from 'react';

export interface ExpandedAlert {
  expandedKey: string | null;
  toggleAlert: (key: string) => void;
}

/** Expands at most one alert: the first of `keys` that appeared after the user's last toggle. */
export function useExpandedAlert(keys: readonly string[]): ExpandedAlert {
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
    toggleAlert: (key) => setLastToggle({ keys, expandedKey: key === expandedKey ? null : key }),
  };
}
