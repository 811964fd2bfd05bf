export { ExitNoticeCard } from './ExitNoticeCard';
export { LobbyHeader, type LobbyHeaderProps } from './LobbyHeader';
export { OfflineBanner } from './OfflineBanner';
export { OperationList, type OperationListProps } from './OperationList';
