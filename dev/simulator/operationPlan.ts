/** Describes an operation by names and plain passwords, and converts that to what the API takes. */
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { normalizePassword } from '../../src/core/operation';
import type { Operation, OperationCreate, Unit } from '../../src/services/api/schema.generated';

export interface OperationPlan {
  name: string;
  password: string;
  forces: { name: string; color: string; units: { name: string; password?: string }[] }[];
}

/** Identifies a unit by the name of its force and its own name. */
export interface UnitPath {
  force: string;
  unit: string;
}

export function hashPassword(salt: string, password: string): string {
  return createHash('sha256')
    .update(salt + normalizePassword(password))
    .digest('hex');
}

export function buildOperationCreate(
  plan: OperationPlan,
  commanderCallsign: string
): OperationCreate {
  return {
    id: randomUUID(),
    name: plan.name,
    commanderCallsign,
    ...createCredentials(plan.password),
    forces: plan.forces.map((force) => ({
      ...force,
      units: force.units.map(({ name, password }) =>
        password === undefined ? { name } : { name, ...createCredentials(password) }
      ),
    })),
  };
}

export function findUnit(operation: Operation, path: UnitPath): Unit {
  const force = operation.forces.find(({ name }) => name === path.force);
  const unit = force?.units.find(({ name }) => name === path.unit);
  if (unit === undefined) {
    throw new Error(`operation "${operation.name}" has no unit "${path.force} / ${path.unit}"`);
  }
  return unit;
}

function createCredentials(password: string): { salt: string; passwordHash: string } {
  const salt = randomBytes(16).toString('hex');
  return { salt, passwordHash: hashPassword(salt, password) };
}
