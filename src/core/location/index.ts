export type { LocationAccess } from './access';
export { calculateRemainingLifetimeMs, type LocationFix } from './fix';
export {
  getLinkStatus,
  isLinkInterrupted,
  type ConnectionStatus,
  type GpsStatus,
  type LinkStatus,
} from './linkStatus';
export { calculatePublishDelayMs, type SentPosition } from './publishingRule';
