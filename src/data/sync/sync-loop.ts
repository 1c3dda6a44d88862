import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '@/services/connectivity';
import { readJson, writeJson } from '../storage/json-values';
import type { SyncContext } from './sync-context';
import { SyncCycle, type SyncStep } from './sync-cycle';
import { getSyncErrorCode, listRejectedChanges, type SyncStatus } from './sync-status';
import { getRemainingHoldMs } from './undo-hold';

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

/** Decides when a cycle runs, and runs one at a time. */
export class SyncLoop {
  readonly statusStore: StoreApi<SyncStatus>;
  private readonly cycle: SyncCycle;
  private readonly pollRequests = new Set<{ intervalMs: number }>();
  private unsubscribers: (() => void)[] = [];
  private isStopped = false;
  private isForeground = true;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastCycle = Promise.resolve();
  private isCycleQueued = false;

  constructor(
    private readonly context: SyncContext,
    private readonly onAccessRevoked: () => void,
  ) {
    this.cycle = new SyncCycle(context);
    const hasPulled = context.records.serverCopies.getPullPosition().cursor !== undefined;
    this.statusStore = createStore<SyncStatus>(() => ({
      isOnline: true,
      isSyncing: false,
      pendingCount: 0,
      rejectedChanges: [],
      lastSyncedAt: hasPulled ? (readJson<string>(context.settings, LAST_SYNCED_AT_KEY) ?? null) : null,
      errorCode: null,
    }));
    this.publishOutbox();
  }

  start(connectivity: Connectivity): void {
    this.unsubscribers = [
      this.context.records.revisionStore.subscribe(() => this.publishOutbox()),
      connectivity.subscribeToNetwork((isOnline) => {
        this.statusStore.setState({ isOnline });
        this.requestSync();
      }),
      connectivity.subscribeToForeground((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) this.requestSync();
      }),
    ];
    this.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  /** Runs `step` in every cycle, after the push. A step that rejects is retried with backoff. Returns its remover. */
  addStep(name: string, step: SyncStep): () => void {
    this.cycle.steps.set(name, step);
    this.requestSync();
    return () => this.cycle.steps.delete(name);
  }

  /** An archived driver's session lasts while `hasUnsentWork` is true, for a queue that sends beside the cycle. */
  deferRevocationWhile(hasUnsentWork: () => boolean): void {
    this.cycle.unsentWorkChecks.push(hasUnsentWork);
  }

  /** Polls at least every `intervalMs` in the foreground, until the returned function is called. */
  requestPolling(intervalMs: number): () => void {
    const request = { intervalMs };
    this.pollRequests.add(request);
    this.requestSync();
    return () => this.pollRequests.delete(request);
  }

  /** Starts a cycle soon, if the phone is online. Calls in one tick share a cycle. */
  requestSync(): void {
    this.scheduleCycle(0);
  }

  /** Resolves when a cycle that began after this call has ended. Never rejects: a failure is in the status. */
  syncNow(): Promise<void> {
    if (!this.isCycleQueued) {
      this.isCycleQueued = true;
      this.lastCycle = this.lastCycle.then(() => this.runCycle());
    }
    return this.lastCycle;
  }

  private async runCycle(): Promise<void> {
    this.isCycleQueued = false;
    if (this.isStopped) return;
    this.cancelTimer();
    this.statusStore.setState({ isSyncing: true });
    try {
      await this.cycle.run();
      const lastSyncedAt = this.context.clock.getTimestamp();
      writeJson(this.context.settings, LAST_SYNCED_AT_KEY, lastSyncedAt);
      this.failureCount = 0;
      this.statusStore.setState({ isSyncing: false, lastSyncedAt, errorCode: null });
    } catch (error) {
      this.reportFailure(error);
    }
    if (this.timer === undefined) this.scheduleCycle(this.getNextDelayMs());
  }

  private reportFailure(error: unknown): void {
    const errorCode = getSyncErrorCode(error);
    this.failureCount += 1;
    this.statusStore.setState({ isSyncing: false, errorCode });
    if (this.isStopped) return;
    if (errorCode === 'unexpected') console.error('sync cycle failed', error);
    if (errorCode === 'access_revoked') this.onAccessRevoked();
  }

  /** Infinity in the background when nothing is left to send. */
  private getNextDelayMs(): number {
    const { records, clock } = this.context;
    if (this.failureCount > 0) return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
    const pollIntervalsMs = [POLL_INTERVAL_MS, ...[...this.pollRequests].map(({ intervalMs }) => intervalMs)];
    const holdsMs = records.outbox.list().map((change) => getRemainingHoldMs(change, clock.getDeviceTimeMs()));
    return Math.min(...(this.isForeground ? pollIntervalsMs : []), ...holdsMs.filter((holdMs) => holdMs > 0));
  }

  private scheduleCycle(delayMs: number): void {
    this.cancelTimer();
    if (this.isStopped || !this.statusStore.getState().isOnline || delayMs === Infinity) return;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private publishOutbox(): void {
    const changes = this.context.records.outbox.list();
    const rejectedChanges = listRejectedChanges(changes);
    const status = this.statusStore.getState();
    if (changes.length !== status.pendingCount) this.statusStore.setState({ pendingCount: changes.length });
    if (JSON.stringify(rejectedChanges) !== JSON.stringify(status.rejectedChanges)) {
      this.statusStore.setState({ rejectedChanges });
    }
  }
}
