import type { Account } from '@/domain/records';

/** null on the paid tier, which has no limit. */
export function countRemainingMessages({ limits, assistantUsage }: Account): number | null {
  return limits.assistantMessageCount === null
    ? null
    : Math.max(limits.assistantMessageCount - assistantUsage.messageCount, 0);
}
