import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { openHistory } from '@/components/open-history';
import { ProfitChange } from '@/components/profit-change';
import { Card } from '@/components/ui/card';
import { PressableScale } from '@/components/ui/pressable-scale';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { usePeriodEntries } from '@/data/hooks/use-entries';
import { useAccount } from '@/data/hooks/use-session';
import { formatMonthName } from '@/domain/date-format';
import { formatMoney } from '@/domain/money';
import { sumEntries } from '@/domain/period-totals';
import { createMonthPeriod } from '@/domain/periods';
import { useLanguage } from '@/i18n/use-language';

export function MonthCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isDriver = useAccount().user.role === 'driver';
  const { timeZone, todayKey } = useDates();
  const monthKey = todayKey.slice(0, 7);
  const period = createMonthPeriod(monthKey, timeZone);
  const entries = usePeriodEntries(period);
  const { revenueCents, expenseCents, profitCents } = useMemo(() => sumEntries(entries), [entries]);
  const ownerTitleKey = profitCents < 0 ? 'home.month.loss' : 'home.month.profit';
  const title = t(isDriver ? 'home.month.driverResult' : ownerTitleKey, { month: formatMonthName(monthKey, language) });

  return (
    <Card className="gap-3">
      <View>
        <View className="z-10 flex-row items-center gap-2">
          <Text variant="secondary" tone="muted" className="flex-1">
            {title}
          </Text>
          {entries.length > 0 && <ProfitChange period={period} profitCents={profitCents} />}
        </View>
        <PressableScale
          aria-label={`${title}: ${formatMoney(profitCents, language)}`}
          onPress={() => openHistory(period)}
        >
          <HeroAmount testID="month-profit" cents={profitCents} />
        </PressableScale>
      </View>
      <StatTileRow>
        <StatTile
          icon={ArrowUpRight}
          iconColor="positive"
          label={t('home.month.revenue')}
          value={formatMoney(revenueCents, language)}
          onPress={() => openHistory(period, 'revenue')}
        />
        <StatTile
          icon={ArrowDownRight}
          iconColor="negative"
          label={t('home.month.expenses')}
          value={formatMoney(expenseCents, language)}
          onPress={() => openHistory(period, 'expense')}
        />
      </StatTileRow>
    </Card>
  );
}
