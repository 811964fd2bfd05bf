export { buildAlertNotification, type LocalNotification } from './alertNotification';
