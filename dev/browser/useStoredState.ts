import { useEffect, useState } from 'react';

/** Follows state that the app's frame writes, which raises a `storage` event in the outer window. */
export function useStoredState<State>(readState: () => State): State {
  const [state, setState] = useState(readState);

  useEffect(() => {
    const handleStorage = () => setState(readState());
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  }, [readState]);

  return state;
}
