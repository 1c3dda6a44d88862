import { expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { signInCodes } from '../../src/auth/tables.ts';
import { startJobScheduler } from '../../src/jobs/job-scheduler.ts';
import { SCHEDULED_JOBS } from '../../src/jobs/scheduled-jobs.ts';

const server = useTestServer();

it('schedules each job once when two processes start together', async () => {
  const schedulers = await Promise.all([
    startJobScheduler(server.dependencies),
    startJobScheduler(server.dependencies),
  ]);
  onTestFinished(async () => void (await Promise.all(schedulers.map((scheduler) => scheduler.stop()))));

  const schedules = await schedulers[0].getSchedules();

  expect(schedules.map(({ name }) => name).sort()).toEqual(SCHEDULED_JOBS.map(({ name }) => name).sort());
});

it('runs a job that was queued before the process started', async () => {
  const { database, dependencies } = server;
  await database.insert(signInCodes).values({ emailHmac: 'email', codeHmac: 'code', expiresAt: new Date(0) });
  const previousScheduler = await startJobScheduler(dependencies);
  await previousScheduler.send('delete-expired-credentials', {});
  await previousScheduler.stop();

  const scheduler = await startJobScheduler(dependencies);
  onTestFinished(() => scheduler.stop());

  await expect.poll(async () => database.$count(signInCodes), { timeout: 40_000 }).toBe(0);
});
