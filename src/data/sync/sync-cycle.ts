import { hasApiErrorCode } from '@/api/api-error';
import { fillMissingRoutes } from './fill-missing-routes';
import { pushChanges } from './push-changes';
import { RecordPuller } from './record-puller';
import type { SyncContext } from './sync-context';

export type SyncStep = () => Promise<void>;

/** One pass: pull, push, the added steps, routes, push what those wrote, pull. */
export class SyncCycle {
  readonly steps = new Map<string, SyncStep>();
  private readonly puller: RecordPuller;

  constructor(private readonly context: SyncContext) {
    this.puller = new RecordPuller(context);
  }

  /**
   * A refused pull or a failed step does not keep the rest from running: the first such error is thrown at the end.
   * `access_revoked` is therefore thrown only after the remaining changes were offered to the server.
   */
  async run(): Promise<void> {
    const { context, puller } = this;
    const errors: unknown[] = [];
    const runStep = (step: SyncStep): Promise<void> =>
      step().catch((error: unknown) => {
        if (hasApiErrorCode(error, 'offline', 'unauthenticated', 'account_deleted')) throw error;
        errors.push(error);
      });

    await runStep(() => puller.pullRecords());
    if (hasApiErrorCode(errors[0], 'timeout')) throw errors[0];
    let hasPushed = await pushChanges(context);

    const revisionBeforeSteps = context.records.revisionStore.getState();
    for (const step of [...this.steps.values()]) await runStep(step);
    await runStep(() => fillMissingRoutes(context));
    if (context.records.revisionStore.getState() !== revisionBeforeSteps && (await pushChanges(context))) {
      hasPushed = true;
    }

    if (hasPushed) await runStep(() => puller.pullRecords());
    // A step that failed for another reason still has something to send, so the session must outlive this cycle.
    if (errors.length > 0) throw errors.find((error) => !hasApiErrorCode(error, 'access_revoked')) ?? errors[0];
  }
}
