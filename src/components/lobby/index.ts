export { ExitNoticeCard, type ExitNoticeCardProps } from './ExitNoticeCard';
export { LobbyHeader, type LobbyHeaderProps } from './LobbyHeader';
export { OfflineBanner, type OfflineBannerProps } from './OfflineBanner';
export { OperationList, type OperationListProps } from './OperationList';
