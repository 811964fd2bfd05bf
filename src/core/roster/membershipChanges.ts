/** Tells a player what changed about them, so that markers never appear or vanish unexplained. */

import { findAssignment, type NamedForce } from './assignment';

interface Membership {
  unitId: string;
  isMarshal: boolean;
  unlockedUnitIds: readonly string[];
}

/** Returns one sentence per change. */
export function describeMembershipChanges(
  previous: Membership,
  current: Membership,
  forces: readonly NamedForce[]
): string[] {
  const getLabels = (unitIds: string[]): string =>
    unitIds.flatMap((unitId) => findAssignment(forces, unitId)?.label ?? []).join(', ');
  const hasMoved = current.unitId !== previous.unitId;
  const revokedLabels = getLabels(
    previous.unlockedUnitIds.filter((unitId) => !current.unlockedUnitIds.includes(unitId))
  );

  const sentences = [];
  if (hasMoved) {
    sentences.push(`You are now in ${getLabels([current.unitId])}.`);
  }
  if (current.isMarshal !== previous.isMarshal) {
    sentences.push(
      current.isMarshal
        ? 'You are now a marshal and see every force.'
        : 'You are no longer a marshal.'
    );
  }
  // A move can also end an unlock, and a marshal sees the unit regardless.
  if (revokedLabels !== '' && !hasMoved && !current.isMarshal) {
    sentences.push(`You no longer see ${revokedLabels}: the password was changed.`);
  }
  return sentences;
}
