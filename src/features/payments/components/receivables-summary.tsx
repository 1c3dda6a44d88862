import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { Card } from '@/components/ui/card';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { Receivables } from '@/domain/payments';
import { useLanguage } from '@/i18n/use-language';

export function ReceivablesSummary({ receivables }: { receivables: Receivables }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { outstandingCents, overdueCents } = receivables;
  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t('payments.receivables.total')}
        </Text>
        <HeroAmount testID="receivables-total" cents={outstandingCents} />
      </View>
      {overdueCents > 0 && (
        <StatTileRow>
          <StatTile
            label={t('payments.receivables.overdue')}
            value={formatMoney(overdueCents, language)}
            valueTone="negative"
          />
          <StatTile
            label={t('payments.receivables.notOverdue')}
            value={formatMoney(outstandingCents - overdueCents, language)}
          />
        </StatTileRow>
      )}
    </Card>
  );
}
