/** Looks up the force and unit that a player belongs to. */

export interface NamedForce {
  name: string;
  color: string;
  units: readonly { id: string; name: string }[];
}

export interface Assignment {
  /** For example "BLUE FORCE / Alpha". */
  label: string;
  color: string;
}

export function findAssignment(
  forces: readonly NamedForce[],
  unitId: string | undefined
): Assignment | undefined {
  for (const force of forces) {
    const unit = force.units.find(({ id }) => id === unitId);
    if (unit) return { label: `${force.name} / ${unit.name}`, color: force.color };
  }
  return undefined;
}
