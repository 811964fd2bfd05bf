import type { OperationPlan } from './operationPlan';

/** The operation that the simulator plays. Its unit names match those in fixtures/tracks.json. */
export const DEMO_OPERATION: OperationPlan = {
  name: 'Pine Ridge',
  password: 'pine',
  forces: [
    {
      name: 'BLUE FORCE',
      color: '#1D63D8',
      units: [{ name: 'Alpha' }, { name: 'Beta', password: 'blue' }],
    },
    {
      name: 'RED FORCE',
      color: '#CF2E2E',
      units: [{ name: 'Alpha' }, { name: 'Beta', password: 'ruby' }],
    },
  ],
};
