import { useSessionStore } from '../state/sessionStore';

/** Returns a function that leaves at once, also offline. The server is told when it is reachable. */
export function useLeaveOperation(): () => void {
  return useSessionStore((state) => state.leaveSession);
}
