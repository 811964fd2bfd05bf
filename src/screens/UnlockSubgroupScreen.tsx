/** Lists the units that a password can reveal, and the own force's, which are always visible. */

import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  ListRow,
  Notice,
  ScreenLayout,
  Section,
  StateMessage,
} from '../components/common';
import { ForceCard, LockedUnitRow, type LockedUnitRowProps } from '../components/operation';
import type { Operation, Unit } from '../services/api/schema.generated';
import { spacing } from '../styles';

export interface UnlockSubgroupScreenProps {
  operation: Operation;
  ownForceId: string;
  isMarshal: boolean;
  unlockedUnitIds: readonly string[];
  onUnlock: (unit: ProtectedUnit, password: string) => Promise<unknown>;
  onFailure: LockedUnitRowProps['onFailure'];
  onBack: () => void;
}

type ProtectedUnit = Unit & { salt: string };

function hasPassword(unit: Unit): unit is ProtectedUnit {
  return unit.salt !== null;
}

export function UnlockSubgroupScreen({
  operation,
  ownForceId,
  isMarshal,
  unlockedUnitIds,
  onUnlock,
  onFailure,
  onBack,
}: UnlockSubgroupScreenProps): JSX.Element {
  const [openUnitId, setOpenUnitId] = useState<string | null>(null);
  const ownForce = operation.forces.find(({ id }) => id === ownForceId);
  const unlockableForces = operation.forces.filter(
    ({ id, units }) => id !== ownForceId && units.some(hasPassword)
  );

  return (
    <ScreenLayout title="Unlock Subgroup" subtitle={operation.name} onBack={onBack}>
      {isMarshal && (
        <Notice
          icon="shield-checkmark"
          tone="action"
          message="As a marshal you already see every force."
        />
      )}
      {!isMarshal && unlockableForces.length > 0 && (
        <Notice
          icon="key-outline"
          message="Tap a locked unit and enter its password to see it on your map. It won't see you in return."
        />
      )}
      <Section label="Other forces">
        {unlockableForces.map((force) => (
          <ForceCard key={force.id} force={force}>
            {force.units
              .filter(hasPassword)
              .map((unit) =>
                unlockedUnitIds.includes(unit.id) ? (
                  <ListRow
                    key={unit.id}
                    title={unit.name}
                    trailing={<Badge icon="eye" tone="success" label="Unlocked" />}
                  />
                ) : (
                  <LockedUnitRow
                    key={unit.id}
                    name={unit.name}
                    isOpen={unit.id === openUnitId}
                    onToggle={() => setOpenUnitId(unit.id === openUnitId ? null : unit.id)}
                    onUnlock={(password) => onUnlock(unit, password)}
                    onFailure={onFailure}
                  />
                )
              )}
          </ForceCard>
        ))}
        {unlockableForces.length === 0 && (
          <Card style={styles.emptyCard}>
            <StateMessage
              icon="lock-open-outline"
              title="Nothing to unlock"
              message="No unit of another force has a password."
            />
          </Card>
        )}
      </Section>
      {ownForce && (
        <Section label="Your force">
          <ForceCard force={ownForce}>
            {ownForce.units.map((unit) => (
              <ListRow
                key={unit.id}
                title={unit.name}
                trailing={<Badge icon="eye" tone="success" label="Always visible" />}
              />
            ))}
          </ForceCard>
        </Section>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: spacing.xl },
});
