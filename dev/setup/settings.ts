/** Development defaults. The environment overrides `.env`, which overrides the values here. */
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const environmentFilePath = path.join(PROJECT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) {
  process.loadEnvFile(environmentFilePath);
}

// Linux packages of PostgreSQL admit the current user without a password only on the Unix socket.
const localConnectionParameters = new URLSearchParams({
  host: process.platform === 'linux' ? '/var/run/postgresql' : 'localhost',
  user: userInfo().username,
});

export const settings = {
  databaseUrl:
    process.env.DATABASE_URL || `postgresql:///squadgrid_dev?${localConnectionParameters}`,
  secretKey: process.env.SECRET_KEY || 'squadgrid-development-key-that-is-public-in-the-repository',
  uploadDirectory: path.resolve(PROJECT_DIRECTORY, process.env.UPLOAD_DIRECTORY || 'dev/uploads'),
  apiPort: Number(process.env.PORT || 8000),
  metroPort: Number(process.env.METRO_PORT || 8081),
  previewPort: Number(process.env.PREVIEW_PORT || 8082),
  chromiumPath: process.env.CHROMIUM_PATH,
};
