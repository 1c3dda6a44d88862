import { hasApiErrorCode } from '@/api/api-error';
import { fillMissingRoutes } from './fill-missing-routes';
import { pushChanges } from './push-changes';
import { RecordPuller } from './record-puller';
import type { SyncContext } from './sync-context';

export type SyncStep = () => Promise<void>;

/** One pass: pull, push, the added steps, routes, push what those wrote, pull. */
export class SyncCycle {
  readonly steps = new Map<string, SyncStep>();
  readonly unsentWorkChecks: (() => boolean)[] = [];
  private readonly puller: RecordPuller;

  constructor(private readonly context: SyncContext) {
    this.puller = new RecordPuller(context);
  }

  /** A refused pull or a failed step does not keep the rest from running: the first such error is thrown at the end. */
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
    // `access_revoked` ends the session, so it is thrown only when nothing is left to send.
    const failure = errors.find((error) => !hasApiErrorCode(error, 'access_revoked'));
    if (failure) throw failure;
    if (errors.length > 0 && !this.hasUnsentWork()) throw errors[0];
  }

  private hasUnsentWork(): boolean {
    const hasUnsentChange = this.context.records.outbox.list().some(({ rejection }) => !rejection);
    return hasUnsentChange || this.unsentWorkChecks.some((check) => check());
  }
}
