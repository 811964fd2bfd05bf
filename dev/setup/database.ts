/** Creates, migrates and drops databases on the PostgreSQL server that `DATABASE_URL` names. */
import { Client, DatabaseError, escapeIdentifier, type QueryResult } from 'pg';

import { runCommand } from './commands';
import { SERVER_DIRECTORY, settings } from './settings';
import { SetupError } from './SetupError';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevelopmentDatabaseName(): string {
  const databaseName = URL.parse(settings.databaseUrl)?.pathname.slice(1);
  if (!databaseName) {
    throw new SetupError(
      'DATABASE_URL names no database: use the form postgresql://user:password@host:5432/database.'
    );
  }
  return decodeURIComponent(databaseName);
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template1'
): Promise<void> {
  await runQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)}`
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export function migrateDatabase(databaseName: string): void {
  runCommand('uv', ['run', 'alembic', 'upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: buildDatabaseUrl(databaseName) },
  });
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(settings.databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runQuery(
  sql: string,
  values: string[] = [],
  databaseName = 'postgres'
): Promise<QueryResult> {
  const client = await connectToDatabase(databaseName);
  try {
    return await client.query(sql, values);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(
        `PostgreSQL role "${client.user}" cannot create databases: run 'ALTER ROLE "${client.user}" CREATEDB' as a superuser, or set DATABASE_URL in .env.`
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

async function connectToDatabase(databaseName: string): Promise<Client> {
  const client = new Client({
    connectionString: buildDatabaseUrl(databaseName),
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    // pg reports a missing password itself, as a SASL error, before the server can refuse it.
    const isLoginRefused = error instanceof DatabaseError || String(error).includes('SASL');
    throw new SetupError(
      isLoginRefused
        ? `PostgreSQL refused the login of "${client.user}": create the role ("sudo -u postgres createuser --createdb ${client.user}"), or set DATABASE_URL in .env to a user and password that it accepts.`
        : `PostgreSQL does not answer at ${client.host}:${client.port}: start it, or set DATABASE_URL in .env.`
    );
  }
}
