export type { LocationAccess } from './access';
export {
  calculateFixAgeMs,
  calculateRemainingLifetimeMs,
  FIX_REQUEST_TIMEOUT_MS,
  type LocationFix,
} from './fix';
export { applyJumpFilter, INITIAL_JUMP_FILTER_STATE } from './jumpFilter';
export {
  areMarkersFrozen,
  getLinkStatus,
  isLinkInterrupted,
  type ConnectionStatus,
  type GpsStatus,
  type LinkStatus,
} from './linkStatus';
export { calculatePublishDelayMs, type SentPosition } from './publishingRule';
export { isLeaseRenewalDue, isLeaseValid, type SharingLease } from './sharingLease';
