import type { TFunction } from 'i18next';
import type { UserSession } from '@/data/session/user-session';
import { createEntriesCsv, type CsvOptions } from '@/domain/entries-csv';
import type { Period } from '@/domain/periods';
import type { Language } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import type { TextFile } from '@/services/sharing';

interface ReportFileOptions {
  t: TFunction;
  language: Language;
  getCategoryName: (categoryId: string) => string;
}

/** The entries dated in `period` as a CSV file, oldest first. */
export function createReportFile(session: UserSession, period: Period, options: ReportFileOptions): TextFile {
  const { t, language, getCategoryName } = options;
  const { records } = session;
  const categoryNames = new Map(records.listRecords('category').map(({ id }) => [id, getCategoryName(id)]));

  const getNames: CsvOptions['getNames'] = (entry) => {
    const trip = records.getRecord('trip', entry.tripId ?? '');
    return {
      category: categoryNames.get(entry.categoryId) ?? getCategoryName(entry.categoryId),
      route: trip && formatRouteName(trip),
      plate: records.getRecord('truck', trip?.truckId ?? entry.truckId ?? '')?.plate,
      client: records.getRecord('client', trip?.clientId ?? '')?.name,
      driver: records.getRecord('driver', trip?.driverId ?? entry.paidByDriverId ?? '')?.name,
    };
  };

  return {
    fileName: t('reports.export.fileName', { period: period.monthKey ?? `${period.startDate}_${period.endDate}` }),
    mime: 'text/csv',
    content: createEntriesCsv([...records.listEntries(period)].reverse(), {
      language,
      timeZone: session.getAccount().user.timeZone,
      headers: t('reports.export.columns', { returnObjects: true }),
      kindNames: { expense: t('common.expense'), revenue: t('common.revenue') },
      getNames,
    }),
  };
}
