/** A message from the commander or a marshal, shown until it is dismissed or expires. */

import type { JSX } from 'react';

import { formatAge } from '../../core/time';
import type { Alert } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { AlertBanner } from './AlertBanner';

export interface AnnouncementBannerProps {
  announcement: Alert;
  nowMs: number;
  onDismiss: () => void;
}

export function AnnouncementBanner({
  announcement,
  nowMs,
  onDismiss,
}: AnnouncementBannerProps): JSX.Element {
  const { message, senderCallsign, createdAt } = announcement;
  return (
    <AlertBanner
      testID="announcement-banner"
      color={colors.primaryRaised}
      hasOutline
      icon="megaphone"
      title={message ?? ''}
      summary={`${senderCallsign} · ${formatAge(createdAt, nowMs)}`}
      dismissLabel="Dismiss announcement"
      onDismiss={onDismiss}
    />
  );
}
