/**
 * Shows open alerts above every screen. The bar's height becomes the top safe-area inset of
 * `children`, so each screen makes room for it as it does for the status bar.
 */

import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBar, AnnouncementBanner, OwnSosBanner, SosClearedBanner } from '../components/alerts';
import { AlertBarContext, AlertBarOutlet, ToastHost } from '../components/common';
import type { Position } from '../core/geo';
import { useExpandedAlert } from '../hooks/useExpandedAlert';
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
  const { expandedKey, toggleAlert } = useExpandedAlert([
    ...(ownSos ? [ownSosKey] : []),
    ...sosAlerts.map(({ id }) => id),
  ]);
  const hasAlerts =
    ownSos !== null || isSosCleared || sosAlerts.length > 0 || announcements.length > 0;
  const isBarVisible = operationId !== undefined && hasAlerts;

  const spokenText = [
    ...sosAlerts.map((alert) => `SOS from ${alert.senderCallsign}`),
    ...announcements.map(({ message }) => message),
  ].join('. ');
  useEffect(() => {
    // VoiceOver has no live regions.
    if (spokenText !== '') AccessibilityInfo.announceForAccessibility(spokenText);
  }, [spokenText]);

  function handleSetTarget(alertId: string, position: Position): void {
    setTarget(position);
    toggleAlert(alertId);
    onShowMap();
  }

  const renderBar = (closeModal?: () => void): ReactNode =>
    isBarVisible && (
      <AlertBar insets={insets} onHeightChange={setBarHeight}>
        {ownSos && (
          <OwnSosBanner
            ownSos={ownSos}
            isCollapsed={ownSosKey !== expandedKey}
            onToggle={() => toggleAlert(ownSosKey)}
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
            onToggle={() => toggleAlert(alert.id)}
            onSetTarget={(position) => {
              closeModal?.();
              handleSetTarget(alert.id, position);
            }}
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
    );

  return (
    <View style={styles.layer}>
      <AlertBarContext value={isBarVisible ? renderBar : null}>
        <SafeAreaInsetsContext value={isBarVisible ? { ...insets, top: barHeight } : insets}>
          {children}
          <AlertBarOutlet />
          <ToastHost />
        </SafeAreaInsetsContext>
      </AlertBarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
