/** `npm run dev:stub`: the in-memory stub server, which needs no database. */
import { runDevelopment } from './setup/runDevelopment';

runDevelopment({
  command: ['python', '-m', 'stub'],
  prepareEnvironment: async () => ({ PYTHONPATH: __dirname }),
  demoSummary: { 'Demo operation': 'Pine Ridge', Passwords: 'the stub accepts any' },
});
