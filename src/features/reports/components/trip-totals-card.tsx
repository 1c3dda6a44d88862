import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { TripGroupTotals } from '@/domain/trip-reports';

interface TripTotalsCardProps {
  totals: TripGroupTotals;
  onPress?: () => void;
  /** Further figures. */
  children?: ReactNode;
}

/** Heads a list of trips or of their groups with the profit that its rows add up to. */
export function TripTotalsCard({ totals, onPress, children }: TripTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="mb-3 gap-2" onPress={onPress}>
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" tone="muted" className="flex-1">
            {t(totals.profitCents < 0 ? 'reports.tripLoss' : 'reports.tripProfit')}
          </Text>
          <Badge tone="muted" label={t('reports.tripCount', { count: totals.trips.length })} />
        </View>
        <HeroAmount testID="trips-profit" cents={totals.profitCents} />
      </View>
      {children}
      <Text variant="caption" tone="muted">
        {t('reports.tripBasis')}
      </Text>
    </Card>
  );
}
