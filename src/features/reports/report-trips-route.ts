import { router } from 'expo-router';
import type { Period } from '@/domain/periods';

export const REPORT_DIMENSIONS = ['route', 'truck', 'client'] as const;

export type ReportDimension = (typeof REPORT_DIMENSIONS)[number];

/** One row of a breakdown. */
export interface TripGroup {
  dimension: ReportDimension;
  key: string | null;
}

/** Opens the trips behind a figure: those of `group`, or all of the period's. */
export function openReportTrips({ startDate, endDate }: Period, group?: TripGroup): void {
  const groupParams = group && { dimension: group.dimension, ...(group.key !== null && { groupKey: group.key }) };
  router.push({ pathname: '/reports/trips', params: { startDate, endDate, ...groupParams } });
}

export function parseTripGroup(params: { dimension?: string; groupKey?: string }): TripGroup | null {
  const dimension = REPORT_DIMENSIONS.find((name) => name === params.dimension);
  return dimension ? { dimension, key: params.groupKey ?? null } : null;
}
