import { afterEach, describe, expect, it, vi } from 'vitest';
import { createWorkerClient } from './worker-client.ts';

const TIMEOUT_MS = 50_000;
let client;

function startClient({ maxQueueLength = 4 } = {}) {
  const moduleUrl = new URL('../../../../test/support/scripted-worker.ts', import.meta.url);
  client = createWorkerClient({ moduleUrl, timeoutMs: TIMEOUT_MS, maxQueueLength });
}

/** Returns the worker's process id, or the error code. */
function sendCommand(command) {
  return client.send({ command }).catch((error) => error.code);
}

afterEach(async () => {
  vi.useRealTimers();
  await client.close();
});

describe('createWorkerClient', () => {
  it('fails only the request that crashed the worker', async () => {
    startClient();

    const results = await Promise.all([sendCommand('crash'), sendCommand('answer')]);

    expect(results).toEqual(['processing_failed', expect.any(Number)]);
  });

  it('fails only the request that hung the worker', async () => {
    startClient();
    await sendCommand('answer');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const hungResult = sendCommand('hang');
    await vi.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect([await hungResult, await sendCommand('answer')]).toEqual(['processing_failed', expect.any(Number)]);
  });

  it('keeps the worker after a request throws', async () => {
    startClient();

    const results = await Promise.all(['answer', 'throw', 'answer'].map(sendCommand));

    expect(results).toEqual([expect.any(Number), 'processing_failed', results[0]]);
  });

  it('refuses a request while the queue is full, and accepts one afterwards', async () => {
    startClient({ maxQueueLength: 2 });

    const results = await Promise.all(['answer', 'answer', 'answer'].map(sendCommand));

    expect([results[2], await sendCommand('answer')]).toEqual(['queue_full', results[0]]);
  });

  it('starts no worker after it is closed', async () => {
    startClient();

    await client.close();

    expect(await sendCommand('answer')).toBe('service_unavailable');
  });
});
