import { router } from 'expo-router';
import type { Period } from '@/domain/periods';
import type { EntryKind } from '@/domain/records';

/** Opens the entries behind a figure. */
export function openHistory({ startDate, endDate }: Period, kind?: EntryKind, categoryId?: string): void {
  const params = { startDate, endDate, ...(kind && { kind }), ...(categoryId && { categoryId }) };
  router.navigate({ pathname: '/history', params });
}
