/** How long background sharing may continue without the player opening the app. */

const MAX_UNATTENDED_DURATION_MS = 12 * 60 * 60 * 1_000;
const MAX_RESTART_GAP_MS = 60_000;
const RENEWAL_INTERVAL_MS = 20_000;

export interface SharingLease {
  /** When the app was last in the foreground. */
  lastOpenAtMs: number;
  /** When sharing was last known to be running. */
  renewedAtMs: number;
}

/**
 * `isHeadless` means that the system, not the player, launched this process. After a short gap the
 * system is restarting a process that it killed; after a long one, the app had been closed.
 */
export function isLeaseValid(lease: SharingLease, isHeadless: boolean, nowMs: number): boolean {
  if (isHeadless && Math.abs(nowMs - lease.renewedAtMs) > MAX_RESTART_GAP_MS) {
    return false;
  }
  return nowMs - lease.lastOpenAtMs < MAX_UNATTENDED_DURATION_MS;
}

/** A renewal writes to storage, so it is not made for every fix. */
export function isLeaseRenewalDue(lease: SharingLease, nowMs: number): boolean {
  return Math.abs(nowMs - lease.renewedAtMs) >= RENEWAL_INTERVAL_MS;
}
