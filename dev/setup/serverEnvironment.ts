import { buildDatabaseUrl } from './database';
import { settings } from './settings';

/** Returns the environment of a development or test server on the given database. */
export function buildServerEnvironment(databaseName: string): NodeJS.ProcessEnv {
  return {
    LOG_LEVEL: 'warning',
    ...process.env,
    DATABASE_URL: buildDatabaseUrl(databaseName),
    SECRET_KEY: settings.secretKey,
    CORS_ORIGINS: '["*"]',
  };
}
