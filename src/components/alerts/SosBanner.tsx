/** Another player's SOS: who, where, and what this player can do about it. */

import { useState, type JSX } from 'react';

import { formatAcknowledgements, formatSosAge } from '../../core/alerts';
import { formatMgrs, formatRelativePosition, type Position } from '../../core/geo';
import type { Command } from '../../hooks/useCommand';
import type { Alert } from '../../services/api/schema.generated';
import { colors } from '../../styles';
import { PanelText } from '../field';
import { AlertBanner, type CollapseProps } from './AlertBanner';
import { formatSosTitle } from './alertTitles';
import { BannerButton } from './BannerButton';
import { BannerConfirmation } from './BannerConfirmation';
import { BannerDetails } from './BannerDetails';

export interface SosBannerProps extends CollapseProps {
  alert: Alert;
  ownPosition: Position | null;
  nowMs: number;
  /** Omit once this player has acknowledged. */
  acknowledgeCommand?: Command<void>;
  /** Omit unless this player is the commander or a marshal. */
  clearCommand?: Command<void>;
  onSetTarget: (position: Position) => void;
}

export function SosBanner({
  alert,
  ownPosition,
  nowMs,
  acknowledgeCommand,
  clearCommand,
  onSetTarget,
  ...collapseProps
}: SosBannerProps): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  const { senderCallsign, lat, lng } = alert;
  const position = lat !== null && lng !== null ? { lat, lng } : null;
  const details = [
    position && ownPosition && formatRelativePosition(ownPosition, position),
    formatSosAge(alert, nowMs),
    formatAcknowledgements(alert),
  ];

  return (
    <AlertBanner
      testID="sos-banner"
      color={colors.danger}
      icon="medkit"
      title={formatSosTitle(alert)}
      summary={
        position ? (
          <PanelText variant="coordinates">{formatMgrs(position)}</PanelText>
        ) : (
          'No position yet. Their phone has no GPS fix.'
        )
      }
      {...collapseProps}
    >
      {isConfirming && clearCommand ? (
        <BannerConfirmation
          question={`Has ${senderCallsign} been helped? This clears the SOS for everyone.`}
          confirmLabel="Yes, clear it"
          isBusy={clearCommand.isPending}
          onConfirm={clearCommand.send}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <BannerDetails message={details.filter(Boolean).join(' · ')}>
          {position && <BannerButton label="Set as target" onPress={() => onSetTarget(position)} />}
          {acknowledgeCommand && (
            <BannerButton
              label="Acknowledge"
              isBusy={acknowledgeCommand.isPending}
              onPress={acknowledgeCommand.send}
            />
          )}
          {clearCommand && (
            <BannerButton
              label="Clear"
              aria-label="Clear SOS"
              variant="dangerOutline"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </BannerDetails>
      )}
    </AlertBanner>
  );
}
