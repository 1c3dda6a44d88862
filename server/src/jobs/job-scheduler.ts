import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import { SCHEDULED_JOBS } from './scheduled-jobs.ts';

const POLLING_INTERVAL_SECONDS = 30;

/** pg-boss keeps the schedule in PostgreSQL, so each run happens in one of the server processes only. */
export async function startJobScheduler(dependencies: Dependencies): Promise<PgBoss> {
  const { database, logger } = dependencies;
  const scheduler = new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) } });
  scheduler.on('error', (error) => logger.error({ err: error }, 'Job scheduler failed'));

  await database.transaction(async (transaction) => {
    // pg-boss deadlocks when two processes create its queues at once.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('trecho job queues'))`);
    await scheduler.start();
    for (const { name } of SCHEDULED_JOBS) await scheduler.createQueue(name);
  });

  for (const { name, cron, run } of SCHEDULED_JOBS) {
    await scheduler.schedule(name, cron);
    await scheduler.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, () =>
      // Not rethrown: pg-boss would store the error with its query parameters, and the next run repeats the work.
      run(dependencies).catch((error: unknown) => logger.error({ err: error, job: name }, 'Scheduled job failed')),
    );
  }
  return scheduler;
}
