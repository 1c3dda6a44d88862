import { deleteExpiredReplies } from '../assistant/delete-expired-replies.ts';
import { deleteExpiredCredentials } from '../auth/expired-credentials.ts';
import type { Dependencies } from '../dependencies.ts';
import { sweepMedia } from '../media/delete-unused-media.ts';
import { deleteExpiredTrackBatches } from '../tracking/delete-expired-track-batches.ts';

interface ScheduledJob {
  name: string;
  /** In UTC. */
  cron: string;
  run(dependencies: Dependencies): Promise<unknown>;
}

export const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'delete-expired-credentials', cron: '7 * * * *', run: ({ database }) => deleteExpiredCredentials(database) },
  { name: 'sweep-media', cron: '*/15 * * * *', run: sweepMedia },
  {
    name: 'delete-expired-track-batches',
    cron: '30 6 * * *',
    run: ({ database }) => deleteExpiredTrackBatches(database),
  },
  { name: 'delete-expired-replies', cron: '37 6 * * *', run: ({ database }) => deleteExpiredReplies(database) },
];
