/** One banner for each open alert, the most urgent first. */

import type { JSX } from 'react';

import { AnnouncementBanner, OwnSosBanner, SosClearedBanner } from '../../components/alerts';
import type { Position } from '../../core/geo';
import type { OpenAlerts } from '../../hooks/useOpenAlerts';
import { useServerNow } from '../../hooks/useServerNow';
import { useSessionStore } from '../../state/sessionStore';
import { SosBannerWrapper } from './SosBannerWrapper';

export interface AlertBannersWrapperProps {
  alerts: OpenAlerts;
  onShowMap: () => void;
}

export function AlertBannersWrapper({ alerts, onShowMap }: AlertBannersWrapperProps): JSX.Element {
  const { ownSos, ownSosKey, expandedKey, toggleAlert } = alerts;
  const setTarget = useSessionStore((state) => state.setTarget);
  const nowMs = useServerNow();

  function handleSetTarget(alertId: string, position: Position): void {
    setTarget(position);
    toggleAlert(alertId);
    onShowMap();
  }

  return (
    <>
      {ownSos && (
        <OwnSosBanner
          ownSos={ownSos}
          isCollapsed={ownSosKey !== expandedKey}
          onToggle={() => toggleAlert(ownSosKey)}
          onCancelSos={alerts.cancelSos}
        />
      )}
      {alerts.isSosCleared && <SosClearedBanner onDismiss={alerts.dismissNotice} />}
      {alerts.sosAlerts.map((alert) => (
        <SosBannerWrapper
          key={alert.id}
          operationId={alerts.operationId}
          alert={alert}
          nowMs={nowMs}
          isCollapsed={alert.id !== expandedKey}
          onToggle={() => toggleAlert(alert.id)}
          onSetTarget={(position) => handleSetTarget(alert.id, position)}
        />
      ))}
      {alerts.announcements.map((announcement) => (
        <AnnouncementBanner
          key={announcement.id}
          announcement={announcement}
          nowMs={nowMs}
          onDismiss={() => alerts.dismissAnnouncement(announcement.id)}
        />
      ))}
    </>
  );
}
