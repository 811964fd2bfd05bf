/** `npm run dev:stub`: the in-memory stub server, which needs no database. */
import { runDevelopment } from './setup/runDevelopment';
import { DEMO_OPERATION } from './simulator/demoOperation';

runDevelopment({
  command: ['python', '-m', 'stub'],
  prepareEnvironment: async () => ({ PYTHONPATH: __dirname }),
  demoSummary: { 'Demo operation': DEMO_OPERATION.name, Passwords: 'the stub accepts any' },
});
