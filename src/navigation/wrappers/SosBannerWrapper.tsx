/** Connects one SOS banner to the own position and to the requests that this player may send. */

import type { JSX } from 'react';

import { SosBanner, type SosBannerProps } from '../../components/alerts';
import { useCommand } from '../../hooks/useCommand';
import { useLiveOperation, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { acknowledgeAlert, clearAlert } from '../../services/api/alerts';
import { useAlertStore } from '../../state/alertStore';

export interface SosBannerWrapperProps extends Omit<
  SosBannerProps,
  'ownPosition' | 'acknowledgeCommand' | 'clearCommand'
> {
  operationId: string;
}

export function SosBannerWrapper({
  operationId,
  alert,
  ...bannerProps
}: SosBannerWrapperProps): JSX.Element {
  const operation = useLiveOperation();
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const upsertAlert = useAlertStore((state) => state.upsertAlert);
  const removeAlert = useAlertStore((state) => state.removeAlert);
  const acknowledgeCommand = useCommand(async (apiClient) =>
    upsertAlert(await acknowledgeAlert(apiClient, operationId, alert.id))
  );
  const clearCommand = useCommand(
    (apiClient) => clearAlert(apiClient, operationId, alert.id),
    () => removeAlert(alert.id)
  );
  const hasAcknowledged =
    ownPlayer !== null && alert.acknowledgedPlayerNumbers.includes(ownPlayer.playerNumber);
  const canClear = operation?.isCommander || ownPlayer?.isMarshal;

  return (
    <SosBanner
      alert={alert}
      ownPosition={ownFix}
      acknowledgeCommand={hasAcknowledged ? undefined : acknowledgeCommand}
      clearCommand={canClear ? clearCommand : undefined}
      {...bannerProps}
    />
  );
}
