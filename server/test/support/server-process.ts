import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const runProgram = promisify(execFile);

/** Builds into a new directory that holds only what a deployment does: no src/, dev/ or .env. */
export async function buildRelease() {
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'trecho-release-'));
  for (const name of ['package.json', 'migrations']) {
    await cp(join(SERVER_DIRECTORY, name), join(releaseDirectory, name), { recursive: true });
  }
  await symlink(join(SERVER_DIRECTORY, 'node_modules'), join(releaseDirectory, 'node_modules'), 'junction');
  // `npm run typecheck` checks the types.
  const buildArguments = ['run', 'build', '--', '--noCheck', '--outDir', join(releaseDirectory, 'dist')];
  await runProgram('npm', buildArguments, { cwd: SERVER_DIRECTORY });
  return releaseDirectory;
}

/** Runs Node with `nodeArguments` on a free port until the current test ends, and waits for the URL in its output. */
export async function startServerProcess(nodeArguments, { cwd, env }) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  const outputLines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      outputLines.push(line);
      const match = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (match) resolve(match[0]);
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening`)));
  });
  return { url, api: supertest(url), child, exitCode, readOutput: () => outputLines.join('\n') };
}
