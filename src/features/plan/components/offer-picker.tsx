import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { MoneyText } from '@/components/money-text';
import { Banner } from '@/components/ui/banner';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import type { Offer } from '@/services/billing';
import { calculateSavingsCents } from '../offer-savings';

interface OfferPickerProps {
  offersQuery: UseQueryResult<Offer[]>;
  selectedOffer: Offer | undefined;
  onSelect: (offer: Offer) => void;
}

export function OfferPicker({ offersQuery, selectedOffer, onSelect }: OfferPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: offers, error, refetch } = offersQuery;

  if (error) return <RequestErrorBanner error={error} onRetry={() => void refetch()} />;
  if (!offers) return <SkeletonCards heights={[96]} />;
  if (offers.length === 0) return <Banner icon={Store} tone="accent" message={t('plan.offers.none')} />;
  return (
    <View role="radiogroup" className="flex-row gap-3">
      {offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        const savingsCents = calculateSavingsCents(offer, offers);
        return (
          <PressableScale
            key={offer.planId}
            role="radio"
            aria-checked={isSelected}
            className={cx(
              'flex-1 rounded-card border-2 bg-card px-3.5 py-3',
              isSelected ? 'border-accent' : 'border-transparent',
            )}
            onPress={() => onSelect(offer)}
          >
            <Text variant="secondary" tone={isSelected ? 'accent' : 'muted'} className="font-semibold">
              {t(`plan.offers.${offer.period}`)}
            </Text>
            <MoneyText cents={offer.priceCents} variant="heading" />
            <Text variant="secondary" tone={savingsCents > 0 ? 'positive' : 'muted'}>
              {savingsCents > 0
                ? t('plan.offers.savings', { amount: formatMoney(savingsCents, language) })
                : t(`plan.offers.per.${offer.period}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
