export {
  buildAlertNotification,
  UNSENT_SOS_NOTIFICATION,
  type LocalNotification,
} from './alertNotification';
