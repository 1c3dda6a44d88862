import { after, before, it } from 'node:test';
import fc from 'fast-check';
import { DevServer } from './dev-server';
import { runSchedule, scheduleArbitrary } from './schedules';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 24);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
/** Each schedule has its own fleet, so several run at once. */
const SEED_COUNT = 4;

const server = new DevServer();
before(() => server.start());
after(() => server.destroy());

it(`converges with no entry lost, doubled or undeleted, over ${SCHEDULE_COUNT} schedules`, async () => {
  const property = fc.asyncProperty(scheduleArbitrary, (schedule) => runSchedule(server.url, schedule));
  const numRuns = Math.ceil(SCHEDULE_COUNT / SEED_COUNT);
  const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

  // Shrinking would replay hundreds of schedules against the server, so a failure is reported as it was generated.
  await Promise.all(seeds.map((seed) => fc.assert(property, { seed, numRuns, endOnFailure: true })));
});
