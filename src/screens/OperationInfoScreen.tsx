/** The operation's structure with live player counts. The commander ends the operation here. */

import { useState, type JSX } from 'react';

import {
  ActionButton,
  Badge,
  ConfirmDialog,
  ListRow,
  Notice,
  ScreenLayout,
} from '../components/common';
import { ForceCard } from '../components/operation';
import type { Force, Operation } from '../services/api/schema.generated';

export interface OperationInfoScreenProps {
  operation: Operation;
  isOffline: boolean;
  isEnding: boolean;
  onEnd: () => void;
  onBack: () => void;
}

function countActivePlayers(force: Force): number {
  return force.units.reduce((total, unit) => total + unit.activeCount, 0);
}

export function OperationInfoScreen({
  operation,
  isOffline,
  isEnding,
  onEnd,
  onBack,
}: OperationInfoScreenProps): JSX.Element {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  return (
    <ScreenLayout
      title={operation.name}
      subtitle={`Commander ${operation.commanderCallsign} · ${operation.activeCount} active`}
      footer={
        operation.isCommander && (
          <ActionButton
            label="End Operation"
            variant="dangerOutline"
            onPress={() => setIsConfirmingEnd(true)}
          />
        )
      }
      onBack={onBack}
    >
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          message="You're offline. This list may be out of date."
        />
      )}
      {operation.forces.map((force) => (
        <ForceCard key={force.id} force={force} summary={`${countActivePlayers(force)} active`}>
          {force.units.map((unit) => (
            <ListRow
              key={unit.id}
              title={unit.name}
              trailing={<Badge label={`${unit.activeCount} active`} />}
            />
          ))}
        </ForceCard>
      ))}
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        icon="flag-outline"
        title={`End ${operation.name}?`}
        message="Every player returns to the lobby and stops sharing their position. This can't be undone."
        confirmLabel="End"
        cancelLabel="Cancel"
        isBusy={isEnding}
        onConfirm={onEnd}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </ScreenLayout>
  );
}
