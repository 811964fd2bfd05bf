export { AnnouncementSheet } from './AnnouncementSheet';
