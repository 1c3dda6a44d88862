import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { PeriodPicker } from '@/components/period-picker';
import { useChosenPeriod } from '@/components/periods/use-chosen-period';
import { SyncBanner } from '@/components/sync-banner';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/use-is-narrow-window';
import { useAccount } from '@/data/hooks/use-session';
import { BreakdownList } from './components/breakdown-list';
import { ExportButton } from './components/export-button';
import { LockedBreakdown } from './components/locked-breakdown';
import { SummaryReport } from './components/summary-report';
import { REPORT_DIMENSIONS } from './report-trips-route';

const SEGMENTS = ['summary', ...REPORT_DIMENSIONS] as const;
const SKELETON_HEIGHTS = [380, 220];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { pro } = useAccount().entitlement;
  const isNarrow = useIsNarrowWindow();
  const isFirstLoad = useIsFirstLoad();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('summary');
  const [period, setPeriod] = useChosenPeriod();

  if (isFirstLoad) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.reports')} />}>
        <FirstLoad heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const header = (
    <>
      {/* The controls move below the title when a long period leaves it no room. */}
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2">
        <Text role="heading" variant={isNarrow ? 'subtitle' : 'title'} className="grow font-bold">
          {t('common.tabs.reports')}
        </Text>
        <View className="flex-row gap-1.5">
          <PeriodPicker period={period} onChange={setPeriod} />
          <ExportButton period={period} />
        </View>
      </View>
      <SyncBanner />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`reports.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );

  if (segment === 'summary') {
    return (
      <Screen header={header}>
        <SummaryReport period={period} onSelectPeriod={setPeriod} />
      </Screen>
    );
  }
  const isLocked = !pro && segment !== 'route';
  return (
    <Screen header={header} isScrollable={isLocked}>
      {isLocked ? <LockedBreakdown dimension={segment} /> : <BreakdownList period={period} dimension={segment} />}
    </Screen>
  );
}
