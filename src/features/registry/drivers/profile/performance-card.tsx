import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { Card } from '@/components/ui/card';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { formatCostPerKm } from '@/domain/money';
import { formatKm, formatNumber } from '@/domain/numbers';
import type { DriverPerformance } from '@/domain/trip-reports';
import { useLanguage } from '@/i18n/use-language';

interface PerformanceCardProps {
  performance: Pick<DriverPerformance, 'profitCents' | 'completedTripCount' | 'km' | 'costPerKmCents'>;
}

export function PerformanceCard({ performance }: PerformanceCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { profitCents, completedTripCount, km, costPerKmCents } = performance;
  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t(profitCents < 0 ? 'registry.profile.loss' : 'registry.profile.profit')}
        </Text>
        <HeroAmount testID="driver-profit" cents={profitCents} />
      </View>
      <StatTileRow>
        <StatTile label={t('registry.profile.completedTrips')} value={formatNumber(completedTripCount, language)} />
        <StatTile label={t('registry.profile.km')} value={formatKm(km, language)} />
        <StatTile label={t('registry.profile.costPerKm')} value={formatCostPerKm(costPerKmCents, language)} />
      </StatTileRow>
    </Card>
  );
}
