import type { ApiClient } from '@/api/api-client';
import type { Account } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import type { RecordStore } from '../records/record-store';
import type { ServerClock } from './server-clock';

export interface SyncContext {
  api: ApiClient;
  records: RecordStore;
  clock: ServerClock;
  settings: KeyValueStore;
  getAccount(): Account;
}
