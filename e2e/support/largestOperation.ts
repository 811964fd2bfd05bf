/** An operation at the limits of its structure: 4 forces of 8 units, with the longest names. */
import { DEMO_OPERATION } from '../../dev/simulator/demoOperation';
import type { OperationPlan, UnitPath } from '../../dev/simulator/operationPlan';
import { FORCE_COLORS } from '../../src/core/operation';

const FORCE_NAMES = ['WESTERN COMMONWEALTH', 'Северная группировка', 'RED FORCE', 'Civilians'];
const UNIT_NAMES = [
  'Mechanized Infantry',
  'Разведывательный-2',
  'Long Range Recon XII',
  '狙击小队',
  'Alpha',
  'Beta',
  'HQ',
  'Medics',
];

export const LARGEST_OPERATION: OperationPlan = {
  name: 'Midsummer Border War at Black Forest XII',
  password: DEMO_OPERATION.password,
  forces: FORCE_NAMES.map((name, index) => ({
    name,
    color: FORCE_COLORS[index].hex,
    units: UNIT_NAMES.map((unitName) => ({ name: unitName, password: 'ruby' })),
  })),
};

export const LARGEST_OPERATION_UNITS: UnitPath[] = FORCE_NAMES.flatMap((force) =>
  UNIT_NAMES.map((unit) => ({ force, unit }))
);
