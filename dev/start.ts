/** `npm run dev`: the real server on the development database, with simulated players. */
import {
  createDatabase,
  getDevelopmentDatabaseName,
  hasDatabase,
  migrateDatabase,
} from './setup/database';
import { runDevelopment } from './setup/runDevelopment';
import { buildServerEnvironment } from './setup/serverEnvironment';
import { settings } from './setup/settings';
import { DEMO_OPERATION } from './simulator/demoOperation';
import { runSimulator } from './simulator/runSimulator';

const unitPasswords = DEMO_OPERATION.forces.flatMap((force) =>
  force.units
    .filter((unit) => unit.password !== undefined)
    .map((unit) => `${force.name} / ${unit.name}: ${unit.password}`)
);

runDevelopment({
  command: ['squadgrid-server'],
  prepareEnvironment: async () => {
    const databaseName = getDevelopmentDatabaseName();
    if (!(await hasDatabase(databaseName))) {
      await createDatabase(databaseName);
    }
    migrateDatabase(databaseName);
    return { ...buildServerEnvironment(databaseName), UPLOAD_DIRECTORY: settings.uploadDirectory };
  },
  startDemo: runSimulator,
  demoSummary: {
    'Demo operation': DEMO_OPERATION.name,
    Password: DEMO_OPERATION.password,
    'Unit passwords': unitPasswords.join(', '),
  },
});
