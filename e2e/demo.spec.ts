import { runSimulator } from '../dev/simulator/runSimulator';
import { expect, test } from './support';

test('should create no second operation or player when the simulator restarts', async ({
  server,
}) => {
  const stopFirstRun = await runSimulator(server.url);
  stopFirstRun();

  const stopSecondRun = await runSimulator(server.url);
  stopSecondRun();

  expect(await server.queryRows('SELECT name FROM operations')).toEqual([{ name: 'Pine Ridge' }]);
  expect(await server.queryRows('SELECT * FROM players')).toHaveLength(16);
});
