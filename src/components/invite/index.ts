export { InviteCard, type InviteCardProps } from './InviteCard';
export { ScanFrame, type ScanFrameProps } from './ScanFrame';
