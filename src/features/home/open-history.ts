import { router } from 'expo-router';
import type { Period } from '@/domain/periods';
import type { EntryKind } from '@/domain/records';

export function openHistory({ startDate, endDate }: Period, kind?: EntryKind): void {
  router.navigate({ pathname: '/history', params: { startDate, endDate, ...(kind && { kind }) } });
}
