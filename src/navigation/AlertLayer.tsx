/**
 * Shows open alerts above every screen. The bar's height becomes the top safe-area inset of
 * `children`, so each screen makes room for it as it does for the status bar.
 */

import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBar, AnnouncementBanner, OwnSosBanner, SosClearedBanner } from '../components/alerts';
import { AlertBarContext } from '../components/common';
import type { Position } from '../core/geo';
import { useAccordion } from '../hooks/useAccordion';
import { useAnnouncements, useSosAlerts } from '../hooks/useAlerts';
import { useOwnSos } from '../hooks/useOwnSos';
import { useServerNow } from '../hooks/useServerNow';
import { useSosClearedNotice } from '../hooks/useSosClearedNotice';
import { useSessionStore } from '../state/sessionStore';
import { SosBannerWrapper } from './wrappers/SosBannerWrapper';

export interface AlertLayerProps {
  onShowMap: () => void;
  children: ReactNode;
}

export function AlertLayer({ onShowMap, children }: AlertLayerProps): JSX.Element {
  const operationId = useSessionStore((state) => state.session?.operationId);
  const setTarget = useSessionStore((state) => state.setTarget);
  const { ownSos, cancelSos } = useOwnSos();
  const { isSosCleared, dismissNotice } = useSosClearedNotice(ownSos, operationId !== undefined);
  const sosAlerts = [...useSosAlerts()].reverse();
  const { announcements, dismissAnnouncement } = useAnnouncements();
  const nowMs = useServerNow();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(insets.top);

  const ownSosKey = ownSos?.status === 'received' ? ownSos.alert.id : 'unsent';
  const { expandedKey, toggleItem } = useAccordion([
    ...(ownSos ? [ownSosKey] : []),
    ...sosAlerts.map(({ id }) => id),
  ]);
  const hasAlerts =
    ownSos !== null || isSosCleared || sosAlerts.length > 0 || announcements.length > 0;

  function handleSetTarget(alertId: string, position: Position): void {
    setTarget(position);
    toggleItem(alertId);
    onShowMap();
  }

  const bar =
    operationId !== undefined && hasAlerts ? (
      <AlertBar insets={insets} onHeightChange={setBarHeight}>
        {ownSos && (
          <OwnSosBanner
            ownSos={ownSos}
            isCollapsed={ownSosKey !== expandedKey}
            onToggle={() => toggleItem(ownSosKey)}
            onCancelSos={cancelSos}
          />
        )}
        {isSosCleared && <SosClearedBanner onDismiss={dismissNotice} />}
        {sosAlerts.map((alert) => (
          <SosBannerWrapper
            key={alert.id}
            operationId={operationId}
            alert={alert}
            nowMs={nowMs}
            isCollapsed={alert.id !== expandedKey}
            onToggle={() => toggleItem(alert.id)}
            onSetTarget={(position) => handleSetTarget(alert.id, position)}
          />
        ))}
        {announcements.map((announcement) => (
          <AnnouncementBanner
            key={announcement.id}
            announcement={announcement}
            nowMs={nowMs}
            onDismiss={() => dismissAnnouncement(announcement.id)}
          />
        ))}
      </AlertBar>
    ) : null;

  return (
    <View style={styles.layer}>
      <AlertBarContext value={bar}>
        <SafeAreaInsetsContext value={bar ? { ...insets, top: barHeight } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </AlertBarContext>
      {bar}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
