export { buildInviteLink, parseInviteToken } from './inviteLink';
