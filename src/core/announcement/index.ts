export { ANNOUNCEMENT_LENGTH, announcementSchema } from './announcementSchema';
