import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { QueryResultRow } from 'pg';

import { runQuery } from '../../dev/setup/database';
import { waitForUrl } from '../../dev/setup/prerequisites';
import { buildServerEnvironment } from '../../dev/setup/serverEnvironment';
import { SERVER_DIRECTORY } from '../../dev/setup/settings';

export function generateDatabaseName(): string {
  return `squadgrid_e2e_${randomBytes(6).toString('hex')}`;
}

/** A server as a child process. It keeps its port and database across restarts. */
export class TestServer {
  readonly url: string;
  private childProcess: ChildProcess | undefined;
  private exitPromise: Promise<unknown> | undefined;

  private constructor(
    private readonly command: string[],
    private readonly databaseName: string,
    private readonly environment: NodeJS.ProcessEnv
  ) {
    this.url = `http://${environment.HOST}:${environment.PORT}`;
  }

  static async createOnFreePort(
    command: string[],
    databaseName: string,
    serverSettings: Record<string, string>
  ): Promise<TestServer> {
    return new TestServer(command, databaseName, {
      ...buildServerEnvironment(databaseName),
      HOST: '127.0.0.1',
      PORT: String(await getPort()),
      // Empty values override those in the developer's `.env`.
      SENTRY_DSN: '',
      REDIS_URL: '',
      ...serverSettings,
    });
  }

  /** Resolves to the process id once the server answers. */
  async startProcess(): Promise<number> {
    const [program, ...programArguments] = this.command;
    this.childProcess = spawn(`.venv/bin/${program}`, programArguments, {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
      stdio: 'inherit',
    });
    this.exitPromise = once(this.childProcess, 'exit');
    await Promise.race([waitForUrl(`${this.url}/health`), this.exitPromise]);
    if (this.childProcess.exitCode !== null) {
      throw new Error(`${program} exited with code ${this.childProcess.exitCode} during startup`);
    }
    return this.childProcess.pid!;
  }

  /** Kills the server, so a test that restarts it also proves recovery from a crash. */
  async stopProcess(): Promise<void> {
    this.childProcess?.kill('SIGKILL');
    await this.exitPromise;
  }

  async queryRows(sql: string): Promise<QueryResultRow[]> {
    return (await runQuery(sql, [], this.databaseName)).rows;
  }
}
