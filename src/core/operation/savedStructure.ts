/** Converts between a saved operation's structure and the editor's draft of it. */

import {
  fillEmptyForces,
  type ForceDetails,
  type StructureDraft,
  type UnitDraft,
} from './structure';

interface SavedForce extends ForceDetails {
  id: string;
  units: readonly { id: string; name: string; salt: string | null }[];
}

export interface IdentifiedUnit extends UnitDraft {
  id: string;
}

export interface IdentifiedForce extends ForceDetails {
  id: string;
  units: readonly IdentifiedUnit[];
}

export function createStructureDraft(savedForces: readonly SavedForce[]): StructureDraft {
  return savedForces.map(({ id, name, color, units }) => ({
    id,
    name,
    color,
    units: units.map((unit) => ({
      id: unit.id,
      name: unit.name,
      password: null,
      savedSalt: unit.salt,
    })),
  }));
}

/** Fills empty forces and gives each new force and unit an id. Applying it twice changes nothing. */
export function completeStructure(
  forces: StructureDraft,
  generateId: () => string
): IdentifiedForce[] {
  return fillEmptyForces(forces).map((force) => ({
    ...force,
    id: force.id ?? generateId(),
    units: force.units.map((unit) => ({ ...unit, id: unit.id ?? generateId() })),
  }));
}
