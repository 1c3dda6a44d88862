import { serveRequests } from '../../src/assistant/documents/worker/worker-protocol.ts';

/** Stands in for a document worker: it fails as `command` says, or answers with its process id. */
serveRequests(async ({ command }) => {
  if (command === 'crash') process.kill(process.pid, 'SIGKILL');
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (command === 'throw') throw new Error('scripted failure');
  return process.pid;
});
