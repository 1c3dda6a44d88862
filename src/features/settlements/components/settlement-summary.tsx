import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { MoneyText } from '@/components/money-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';
import { SETTLEMENT_ITEM_TYPES, type SettlementItem, sumSettlementItems } from '@/domain/settlements';

interface SettlementSummaryProps {
  items: readonly SettlementItem[];
  badge?: ReactNode;
}

export function SettlementSummary({ items, badge }: SettlementSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const totals = sumSettlementItems(items);
  const centsByType = {
    commission: totals.commissionCents,
    expense: totals.expenseCents,
    cashAdvance: -totals.cashAdvanceCents,
  };
  const isOwedByDriver = totals.dueCents < 0;

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" tone={isOwedByDriver ? 'warning' : 'muted'} className="flex-1">
            {t(`settlements.${isOwedByDriver ? 'owedBy' : 'dueTo'}.${role}`)}
          </Text>
          {badge}
        </View>
        <HeroAmount testID="settlement-due" cents={Math.abs(totals.dueCents)} />
      </View>
      <View className="gap-2 rounded-tile bg-inset p-3">
        {SETTLEMENT_ITEM_TYPES.map((type) => (
          <View key={type} accessible className="flex-row items-center gap-2">
            <Text tone="muted" className="flex-1">
              {t(`settlements.sections.${type}`)}
            </Text>
            <MoneyText cents={centsByType[type]} meaning="flow" tone="foreground" />
          </View>
        ))}
      </View>
    </Card>
  );
}
