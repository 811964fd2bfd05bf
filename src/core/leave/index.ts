export { describeLeave, type SosStatus } from './describeLeave';
