import type { UserSession } from '../session/user-session';
import { StorageWriteError } from '../storage/user-stores';
import { cleanUpMessages } from './clean-up-messages';
import { deliverMessage } from './deliver-message';
import { countRemainingMessages } from './message-quota';
import { type AssistantMessage, getMessageStore, type MessageContent, sortMessagesOldestFirst } from './message-store';

export const MESSAGE_RETRY_INTERVAL_MS = 5_000;
/** Long, because each attempt may upload a file. */
export const OUTAGE_RETRY_INTERVAL_MS = 60_000;
const SOURCES = ['text', 'voice', 'photo', 'pdf'] as const;

type Source = MessageContent['source'];

/** Sends one message of each source at a time, oldest first, so that a slow reading delays no typed message. */
class MessageQueue {
  /** The position reads in progress, by message id. */
  readonly locationReads = new Map<string, Promise<void>>();
  /** Called when the server has counted a message or refused it for the quota. */
  onUsageChanged = (): void => {};
  private readonly activeSources = new Set<Source>();
  private stopPolling: (() => void) | null = null;

  constructor(private readonly session: UserSession) {}

  /** Returns at once: the messages are sent beside the sync. */
  startDelivery(): void {
    for (const source of SOURCES) {
      if (!this.activeSources.has(source)) void this.deliverMessages(source);
    }
  }

  private async deliverMessages(source: Source): Promise<void> {
    try {
      for (let message = this.findNextMessage(source); message; message = this.findNextMessage(source)) {
        this.activeSources.add(source);
        await deliverMessage(this.session, message, this.locationReads.get(message.id));
        const result = getMessageStore(this.session).get(message.id);
        if (result?.status === 'queued') break;
        if (result?.status === 'done' || result?.errorCode === 'plan_limit') this.onUsageChanged();
      }
    } catch (error) {
      // A full disk or a closed session: the message is sent again later, and the server answers its id alike.
      if (!(error instanceof StorageWriteError)) throw error;
    } finally {
      this.activeSources.delete(source);
      this.updatePolling();
    }
  }

  /** A message that is `processing` while its source is idle was interrupted, as by a kill. */
  private findNextMessage(source: Source): AssistantMessage | undefined {
    if (this.hasUnpushedContext()) return undefined;
    return sortMessagesOldestFirst(getMessageStore(this.session).list()).find(
      ({ content, status }) => content.source === source && (status === 'queued' || status === 'processing'),
    );
  }

  /** The server drafts from the trips and categories that it knows, so their changes are pushed first. */
  private hasUnpushedContext(): boolean {
    return this.session.records.outbox
      .list()
      .some(({ type, data, rejection }) => (type === 'trip' || type === 'category') && data !== null && !rejection);
  }

  /** Every sync cycle restarts the delivery, so polling is what retries a transient error. */
  private updatePolling(): void {
    const needsRetry = getMessageStore(this.session)
      .list()
      .some(({ status, errorCode }) => status === 'queued' && errorCode !== null);
    if (needsRetry) this.stopPolling ??= this.session.sync.requestPolling(MESSAGE_RETRY_INTERVAL_MS);
    if (needsRetry || this.activeSources.size > 0) return;
    this.stopPolling?.();
    this.stopPolling = null;
  }
}

function createMessageQueue(session: UserSession): MessageQueue {
  return new MessageQueue(session);
}

export function getMessageQueue(session: UserSession): MessageQueue {
  return session.getResource(createMessageQueue);
}

function requeueFailedMessages(session: UserSession, failureCode: AssistantMessage['errorCode']): void {
  const messages = getMessageStore(session);
  for (const { id, status, errorCode } of messages.list()) {
    if (status === 'failed' && errorCode === failureCode) messages.update(id, { status: 'queued', errorCode: null });
  }
}

/** Call once, when the session opens. */
export function addMessageStep(session: UserSession, refreshAccount: () => Promise<void>): void {
  const queue = getMessageQueue(session);
  let lastRefresh = Promise.resolve();
  queue.onUsageChanged = () => {
    // One at a time, so that the last answer is the newest. After a failure, the periodic refresh corrects the count.
    lastRefresh = lastRefresh.then(refreshAccount).catch(() => undefined);
  };
  let outageRetriedAtMs = session.clock.getDeviceTimeMs();
  session.sync.addStep('messages', async () => {
    // After an upgrade, or in a new month.
    if (countRemainingMessages(session.getAccount()) !== 0) requeueFailedMessages(session, 'plan_limit');
    if (Math.abs(session.clock.getDeviceTimeMs() - outageRetriedAtMs) >= OUTAGE_RETRY_INTERVAL_MS) {
      outageRetriedAtMs = session.clock.getDeviceTimeMs();
      requeueFailedMessages(session, 'service_unavailable');
    }
    queue.startDelivery();
    cleanUpMessages(session);
  });
}
