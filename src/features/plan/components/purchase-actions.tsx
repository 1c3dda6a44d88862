import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { goBack } from '@/components/go-back';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { formatMoney } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import type { Offer } from '@/services/billing';
import type { Purchase } from '../use-purchase';

interface PurchaseActionsProps {
  purchase: Purchase;
  /** undefined while there is nothing to buy. */
  offer: Offer | undefined;
}

export function PurchaseActions({ purchase, offer }: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: outcome, variables: request, isPending, mutate } = purchase;

  if (outcome === 'granted' || outcome === 'delayed') {
    return (
      <>
        <Banner icon={CircleCheck} tone="positive" message={t(`plan.outcomes.${outcome}`)} />
        <Button label={t('common.continue')} onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {outcome && (
        <Banner
          icon={Info}
          tone={outcome === 'refused' ? 'negative' : 'warning'}
          message={t(`plan.outcomes.${outcome}`)}
        />
      )}
      {request && <RequestErrorBanner error={purchase.error} onRetry={() => mutate(request)} />}
      {offer && (
        <Button
          className="px-3"
          label={t(`plan.offers.buy.${offer.period}`, { price: formatMoney(offer.priceCents, language) })}
          disabled={isPending && request.action === 'restore'}
          isLoading={isPending && request.action === 'purchase'}
          onPress={() => mutate({ action: 'purchase', planId: offer.planId })}
        />
      )}
      <Button
        variant={offer ? 'plain' : 'primary'}
        size={offer ? 'medium' : 'large'}
        className={offer && '-my-2'}
        label={t('plan.offers.restore')}
        disabled={isPending && request.action === 'purchase'}
        isLoading={isPending && request.action === 'restore'}
        onPress={() => mutate({ action: 'restore' })}
      />
    </>
  );
}
