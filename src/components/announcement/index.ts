export { AnnouncementSheet, type AnnouncementSheetProps } from './AnnouncementSheet';
