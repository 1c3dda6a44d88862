import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useRecordSelector } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useServices } from '@/services/services';
import { MessageUsageCard } from './components/message-usage-card';
import { OfferPicker } from './components/offer-picker';
import { PlanHero } from './components/plan-hero';
import { PurchaseActions } from './components/purchase-actions';
import { TierComparison } from './components/tier-comparison';
import { getPlanStatus } from './plan-status';
import { usePurchase } from './use-purchase';

const LIMIT_NAMES = { trucks: 'truckCount', drivers: 'driverCount', messages: 'assistantMessageCount' } as const;
const REASONS = Object.keys(LIMIT_NAMES) as (keyof typeof LIMIT_NAMES)[];

/** Names the limit that opened the screen, while the account still has it. */
function ReasonBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { limits } = useAccount();
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = REASONS.find((name) => name === params.reason);
  const limit = reason && limits[LIMIT_NAMES[reason]];
  if (!reason || limit === null) return null;
  return <Banner icon={Lock} tone="warning" message={t(`plan.reasons.${reason}`, { limit })} />;
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing, PlanAccessory } = useServices();
  const account = useAccount();
  const status = useRecordSelector((records) => getPlanStatus(account, records));
  const isOwner = account.user.role === 'owner';
  const canBuy = isOwner && status !== 'pro';
  const purchase = usePurchase();
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), enabled: canBuy });
  const [planId, setPlanId] = useState<string | null>(null);
  const offer = offersQuery.data?.find((candidate) => candidate.planId === planId) ?? offersQuery.data?.[0];

  return (
    <Screen
      header={<StackHeader title={t('plan.title')} />}
      footer={(canBuy || !purchase.isIdle) && <PurchaseActions purchase={purchase} offer={offer} />}
    >
      <ReasonBanner />
      <PlanHero status={status} />
      {isOwner && status === 'lapsed' && (
        <Card className="gap-1">
          <Text role="heading" variant="heading">
            {t('plan.lapsed.title')}
          </Text>
          <Text tone="muted">{t('plan.lapsed.message')}</Text>
        </Card>
      )}
      {canBuy && (
        <OfferPicker
          offersQuery={offersQuery}
          selectedOffer={offer}
          onSelect={(selected) => setPlanId(selected.planId)}
        />
      )}
      <TierComparison />
      <MessageUsageCard />
      {isOwner && PlanAccessory && <PlanAccessory />}
    </Screen>
  );
}
