import demoOperation from './demoOperation.json';
import type { OperationPlan } from './operationPlan';

/** The stub server reads the same file. Its unit names match those in fixtures/tracks.json. */
export const DEMO_OPERATION: OperationPlan = demoOperation;
