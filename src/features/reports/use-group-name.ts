import { useTranslation } from 'react-i18next';
import { useRecord } from '@/data/hooks/use-records';
import type { Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import type { ReportDimension } from './report-trips-route';

/** The route, truck or client that `trip` shares with the other trips of its group; null without a group. */
export function useGroupName(dimension: ReportDimension | undefined, trip: Trip | undefined): string | null {
  const { t } = useTranslation();
  const truck = useRecord('truck', trip?.truckId);
  const client = useRecord('client', trip?.clientId);
  if (!dimension || !trip) return null;
  if (dimension === 'route') return formatRouteName(trip);
  if (dimension === 'client') return client?.name ?? t('reports.noClient');
  return truck ? [truck.plate, truck.model].filter(Boolean).join(' · ') : t('reports.unknownTruck');
}
