/** Immutable edits of the forces and units in the Structure Editor. */

import { FORCE_COLORS, type ForceColor } from './forceColors';
import { MAX_FORCE_COUNT, MAX_UNITS_PER_FORCE } from './limits';
import { includesName } from './text';

export interface UnitDraft {
  /** Absent until the unit is sent to the server as an edit. */
  id?: string;
  name: string;
  /** The password typed in the editor. It replaces a saved one. */
  password: string | null;
  /** Stands for the password that the server holds; null removes that password. */
  savedSalt?: string | null;
}

export interface ForceDetails {
  name: string;
  color: string;
}

export interface ForceDraft extends ForceDetails {
  id?: string;
  units: readonly UnitDraft[];
}

export type StructureDraft = readonly ForceDraft[];

export const DEFAULT_UNIT_NAME = 'Alpha';

// Each list is as long as its limit, so a free name exists whenever the limit is not reached.
const UNIT_NAMES = [DEFAULT_UNIT_NAME, 'Beta', 'Gamma', 'Delta', 'Epsilon', 'Zeta', 'Eta', 'Theta'];
const FALLBACK_FORCE_NAMES = ['FORCE 1', 'FORCE 2', 'FORCE 3', 'FORCE 4'];

function findUnusedName(
  candidates: string[],
  items: readonly { name: string }[]
): string | undefined {
  const usedNames = items.map((item) => item.name);
  return candidates.find((name) => !includesName(usedNames, name));
}

function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

function updateItem<Item>(
  items: readonly Item[],
  index: number,
  update: (item: Item) => Item
): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? update(item) : item));
}

/** Returns BLUE FORCE and RED FORCE, without units. */
export function createDefaultStructure(): StructureDraft {
  return addForce(addForce([]));
}

export function canAddForce(forces: StructureDraft): boolean {
  return forces.length < MAX_FORCE_COUNT;
}

export function canRemoveForce(forces: StructureDraft): boolean {
  return forces.length > 1;
}

/** Other forces can unlock only a unit that has a password. */
export function hasUnitPassword({ password, savedSalt = null }: UnitDraft): boolean {
  return password !== null || savedSalt !== null;
}

export function canAddUnit(force: ForceDraft): boolean {
  return force.units.length < MAX_UNITS_PER_FORCE;
}

/** Appends a force in the first unused color, named after it. Does nothing at the limit. */
export function addForce(forces: StructureDraft): StructureDraft {
  const color = FORCE_COLORS.find(({ hex }) => forces.every((force) => force.color !== hex));
  const name = color && findUnusedName([color.defaultForceName, ...FALLBACK_FORCE_NAMES], forces);
  return canAddForce(forces) && name ? [...forces, { name, color: color.hex, units: [] }] : forces;
}

/** A force still named after its color is renamed too, so that BLUE FORCE is never green. */
export function changeForceColor(force: ForceDetails, color: ForceColor): ForceDetails {
  const hasDefaultName = FORCE_COLORS.some(
    ({ hex, defaultForceName }) => hex === force.color && defaultForceName === force.name
  );
  return { name: hasDefaultName ? color.defaultForceName : force.name, color: color.hex };
}

export function updateForce(
  forces: StructureDraft,
  forceIndex: number,
  details: ForceDetails
): StructureDraft {
  return updateItem(forces, forceIndex, (force) => ({ ...force, ...details }));
}

/** Does nothing if only one force is left. */
export function removeForce(forces: StructureDraft, forceIndex: number): StructureDraft {
  return canRemoveForce(forces) ? removeItem(forces, forceIndex) : forces;
}

function appendSuggestedUnit(force: ForceDraft): ForceDraft {
  const name = findUnusedName(UNIT_NAMES, force.units);
  return canAddUnit(force) && name
    ? { ...force, units: [...force.units, { name, password: null }] }
    : force;
}

/** Appends a unit with the first unused name of Alpha, Beta, Gamma... Does nothing at the limit. */
export function addUnit(forces: StructureDraft, forceIndex: number): StructureDraft {
  return updateItem(forces, forceIndex, appendSuggestedUnit);
}

export function updateUnit(
  forces: StructureDraft,
  forceIndex: number,
  unitIndex: number,
  changes: UnitDraft
): StructureDraft {
  return updateItem(forces, forceIndex, (force) => ({
    ...force,
    units: updateItem(force.units, unitIndex, (unit) => ({ ...unit, ...changes })),
  }));
}

export function removeUnit(
  forces: StructureDraft,
  forceIndex: number,
  unitIndex: number
): StructureDraft {
  return updateItem(forces, forceIndex, (force) => ({
    ...force,
    units: removeItem(force.units, unitIndex),
  }));
}

/** Gives each force without units the default unit, because a saved force needs at least one. */
export function fillEmptyForces(forces: StructureDraft): StructureDraft {
  return forces.map((force) => (force.units.length === 0 ? appendSuggestedUnit(force) : force));
}
