import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEFAULT_DATABASE_URL, replaceDatabaseName, runMaintenanceQuery } from '../../server/dev/database';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');

// DATABASE_URL may be set there; a blank value counts as unset.
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

/** The server's dev entry in a child process, on a free port and a database of its own. */
export class DevServer {
  url = '';
  private readonly databaseName = `trecho_sync_${randomUUID().replaceAll('-', '')}`;
  readonly databaseUrl = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, this.databaseName);
  /** The dev entry's media store. */
  readonly mediaDirectory = path.join(SERVER_DIRECTORY, '.data/media', this.databaseName);
  private child: ChildProcess | undefined;

  /** Takes the same port after a restart, because the phones keep the address. */
  async start(variables: Record<string, string> = {}): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    this.child = this.spawnScript('dev/main.ts', { ...variables, PORT: port, HOST: '127.0.0.1' });
    for await (const line of createInterface({ input: this.child.stdout! })) {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
      if (!url) continue;
      this.url = url;
      // The rest of the output includes the log of warnings and errors.
      this.child.stdout!.pipe(process.stderr);
      return;
    }
    throw new Error('the server exited before it printed its address');
  }

  async backUp(): Promise<void> {
    await this.stop();
    await this.runQuery(`create database ${this.databaseName}_backup template ${this.databaseName}`);
    await this.start();
  }

  /** The operator's procedure: replace the database, start a new epoch, start the server. */
  async restoreBackup(): Promise<void> {
    await this.stop();
    await this.runQuery(`drop database ${this.databaseName} with (force)`);
    await this.runQuery(`create database ${this.databaseName} template ${this.databaseName}_backup`);
    const [exitCode] = await once(this.spawnScript('src/sync/new-epoch-command.ts'), 'exit');
    if (exitCode !== 0) throw new Error(`the new-epoch command exited with code ${exitCode}`);
    await this.start();
  }

  async destroy(): Promise<void> {
    await this.stop();
    await this.runQuery(`drop database if exists ${this.databaseName} with (force)`);
    await this.runQuery(`drop database if exists ${this.databaseName}_backup`);
    await rm(this.mediaDirectory, { recursive: true, force: true });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  private spawnScript(scriptPath: string, variables: Record<string, string> = {}): ChildProcess {
    return spawn(process.execPath, ['--import', 'tsx', scriptPath], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ROUTING_URL: '', TRANSCRIPTION_URL: '', ...variables, DATABASE_URL: this.databaseUrl },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  }

  private async runQuery(statement: string): Promise<void> {
    await runMaintenanceQuery(this.databaseUrl, statement);
  }
}
