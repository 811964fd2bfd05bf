/** The headers of SOS banners, shared with the screen reader's announcement. */

import { formatAcknowledgements } from '../../core/alerts';
import type { OpenAlerts } from '../../hooks/useOpenAlerts';
import type { OwnSos } from '../../hooks/useOwnSos';
import type { Alert } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import type { AlertBannerProps } from './AlertBanner';

export const SOS_CLEARED_TITLE = 'Game staff cleared your SOS';

export function formatSosTitle({ senderCallsign }: Alert): string {
  return `SOS from ${senderCallsign}`;
}

export function describeOwnSos(
  ownSos: OwnSos
): Pick<AlertBannerProps, 'color' | 'icon' | 'title' | 'summary'> {
  switch (ownSos.status) {
    case 'sending':
      return {
        color: colors.warningText,
        icon: 'hourglass',
        title: 'Sending your SOS…',
        summary: 'Not delivered yet. Keep Squadgrid open.',
      };
    case 'cancelling':
      return {
        color: colors.primaryRaised,
        icon: 'hourglass',
        title: 'Cancelling your SOS…',
        summary: 'Others may see it until you have signal.',
      };
    case 'received': {
      const acknowledgements = formatAcknowledgements(ownSos.alert);
      return acknowledgements === null
        ? {
            color: colors.danger,
            icon: 'medkit',
            title: 'SOS received by the server',
            summary: 'Nobody has acknowledged it yet.',
          }
        : {
            color: colors.success,
            icon: 'checkmark-circle',
            title: 'Your SOS has been seen',
            summary: acknowledgements,
          };
    }
  }
}

/** Returns the title of each banner, in the bar's order. */
export function listAlertTitles({
  ownSos,
  isSosCleared,
  sosAlerts,
  announcements,
}: OpenAlerts): string[] {
  return [
    ...(ownSos ? [describeOwnSos(ownSos).title] : []),
    ...(isSosCleared ? [SOS_CLEARED_TITLE] : []),
    ...sosAlerts.map(formatSosTitle),
    ...announcements.map(({ message }) => message ?? ''),
  ];
}
