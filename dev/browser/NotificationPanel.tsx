import type { JSX } from 'react';

import { readNotificationState } from './simulatedNotifications';
import { useStoredState } from './useStoredState';

export function NotificationPanel(): JSX.Element {
  const notification = useStoredState(readNotificationState).shownNotifications.at(-1);

  return (
    <p>
      Last notification: {notification ? `${notification.title} – ${notification.body}` : 'none'}
    </p>
  );
}
