import { router } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { openHistory } from '@/components/open-history';
import { ProfitChange } from '@/components/profit-change';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PressableScale } from '@/components/ui/pressable-scale';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useAllEntries } from '@/data/hooks/use-entries';
import { useTripResults } from '@/data/hooks/use-trip-results';
import { formatMonthName } from '@/domain/date-format';
import { formatCostPerKm, formatMoney } from '@/domain/money';
import { formatKm } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import { calculateReportSummary, type ReportSummary } from '@/domain/report-summary';
import { sumTripResults } from '@/domain/trip-reports';
import { useLanguage } from '@/i18n/use-language';
import { openReportTrips } from '../report-trips-route';
import { CategoryCard } from './category-card';
import { MonthChart } from './month-chart';

interface FigureProps {
  period: Period;
  summary: ReportSummary;
}

function ProfitFigure({ period, summary: { profitCents, entryCount } }: FigureProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const month = period.monthKey && formatMonthName(period.monthKey, language);
  const title = t(`reports.${profitCents < 0 ? 'loss' : 'profit'}.${month ? 'month' : 'period'}`, { month });
  return (
    <View>
      <View className="z-10 min-h-6 flex-row items-center gap-2">
        <Text variant="secondary" tone="muted" className="flex-1">
          {title}
        </Text>
        {entryCount > 0 && <ProfitChange period={period} profitCents={profitCents} />}
      </View>
      <PressableScale
        aria-label={`${title}: ${formatMoney(profitCents, language)}`}
        onPress={() => openHistory(period)}
      >
        <HeroAmount testID="report-profit" cents={profitCents} />
      </PressableScale>
    </View>
  );
}

function PeriodFigures({ period, summary }: FigureProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { trips, costPerKmCents, km } = sumTripResults(useTripResults(period));
  if (summary.entryCount === 0 && trips.length === 0) return null;
  return (
    <View className="gap-2">
      <StatTileRow>
        <StatTile
          label={t('reports.billing')}
          value={formatMoney(summary.revenueCents, language)}
          onPress={() => openHistory(period, 'revenue')}
        />
        <StatTile
          label={t('reports.expenses')}
          value={formatMoney(summary.expenseCents, language)}
          onPress={() => openHistory(period, 'expense')}
        />
      </StatTileRow>
      <StatTileRow>
        <StatTile
          label={t('reports.costPerKm')}
          value={formatCostPerKm(costPerKmCents, language)}
          onPress={() => openReportTrips(period)}
        />
        <StatTile label={t('reports.km')} value={formatKm(km, language)} onPress={() => openReportTrips(period)} />
      </StatTileRow>
      <Text variant="caption" tone="muted">
        {t('reports.kmBasis')}
      </Text>
    </View>
  );
}

interface SummaryReportProps {
  period: Period;
  onSelectPeriod: (period: Period) => void;
}

export function SummaryReport({ period, onSelectPeriod }: SummaryReportProps): ReactElement {
  const { t } = useTranslation();
  const entries = useAllEntries();
  const summary = useMemo(() => calculateReportSummary(entries, period), [entries, period]);
  return (
    <>
      {entries.length > 0 && (
        <Card className="gap-3">
          <ProfitFigure period={period} summary={summary} />
          <MonthChart period={period} onSelect={onSelectPeriod} />
          <PeriodFigures period={period} summary={summary} />
        </Card>
      )}
      {summary.expenseCents > 0 && <CategoryCard period={period} categories={summary.expenseCategories} />}
      {summary.entryCount === 0 && (
        <EmptyState
          icon={ChartNoAxesColumn}
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
          action={{ label: t('reports.empty.action'), onPress: () => router.push('/entries/new') }}
        />
      )}
    </>
  );
}
