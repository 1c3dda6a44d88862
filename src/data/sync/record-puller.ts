import type { ResponseBody } from '@/api/api-client';
import { formatRecordKey } from '../records/record-fields';
import { pruneRecoveryChanges, queueRecoveryChanges } from './restore-recovery';
import type { SyncContext } from './sync-context';

type Page = ResponseBody<'pullRecords'>;

export class RecordPuller {
  /**
   * A reset in progress. Screens keep the old records until its last page, and the stored cursor stays void until
   * then, so after a kill the server asks for the reset again.
   */
  private rebuild: { cursor: string; receivedKeys: Set<string> } | null = null;

  constructor(private readonly context: SyncContext) {}

  async pullRecords(): Promise<void> {
    const { api, clock, records } = this.context;
    let page: Page;
    do {
      page = await api.pullRecords(this.rebuild?.cursor ?? records.serverCopies.getPullPosition().cursor);
      clock.observeServerTime(page.serverTime);
      this.applyPage(page);
    } while (page.hasMore);
  }

  private applyPage(page: Page): void {
    const { records } = this.context;
    const position = records.serverCopies.getPullPosition();
    if (position.epoch !== undefined && position.epoch !== page.epoch) {
      queueRecoveryChanges(this.context);
      records.serverCopies.setPullPosition({ ...position, epoch: page.epoch });
    }
    records.write((writer) => page.records.forEach(writer.putServerCopy));

    const receivedKeys = page.reset ? new Set<string>() : this.rebuild?.receivedKeys;
    if (receivedKeys) {
      for (const record of page.records) receivedKeys.add(formatRecordKey(record));
      this.rebuild = { cursor: page.cursor, receivedKeys };
      if (page.hasMore) return;
      this.removeOtherCopies(receivedKeys);
      pruneRecoveryChanges(this.context);
    }
    records.serverCopies.setPullPosition({ cursor: page.cursor, epoch: page.epoch });
    this.rebuild = null;
  }

  private removeOtherCopies(receivedKeys: Set<string>): void {
    const { records } = this.context;
    records.write((writer) => {
      records.serverCopies.forEach((type, { id }) => {
        if (!receivedKeys.has(formatRecordKey({ type, id }))) writer.removeServerCopy({ type, id });
      });
    });
  }
}
