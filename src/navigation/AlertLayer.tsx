/** Shows the operation's open alerts above every screen, and announces them to a screen reader. */

import type { JSX, ReactNode } from 'react';

import { AlertBarHost, listAlertTitles } from '../components/alerts';
import { useOpenAlerts } from '../hooks/useOpenAlerts';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import { AlertBannersWrapper } from './wrappers/AlertBannersWrapper';

export interface AlertLayerProps {
  onShowMap: () => void;
  children: ReactNode;
}

export function AlertLayer({ onShowMap, children }: AlertLayerProps): JSX.Element {
  const alerts = useOpenAlerts();
  useScreenReaderMessage(alerts ? listAlertTitles(alerts).join('. ') : undefined);

  const renderBanners =
    alerts &&
    ((closeModal?: () => void): ReactNode => (
      <AlertBannersWrapper
        alerts={alerts}
        onShowMap={() => {
          closeModal?.();
          onShowMap();
        }}
      />
    ));

  return <AlertBarHost renderBanners={renderBanners}>{children}</AlertBarHost>;
}
