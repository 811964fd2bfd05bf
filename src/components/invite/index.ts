export { InviteCard } from './InviteCard';
export { Viewfinder, type ViewfinderProps } from './Viewfinder';
