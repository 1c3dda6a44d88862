import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PressableScale } from '@/components/ui/pressable-scale';
import { getLineFitProps, Text } from '@/components/ui/text';
import { useCategoryName } from '@/components/use-category-name';
import { useRecords } from '@/data/hooks/use-records';
import { listSelectableCategories } from '@/domain/categories';
import { calculatePricePerLiter } from '@/domain/fuel-economy';
import { formatMoney, formatUnitPrice } from '@/domain/money';
import { formatLiters } from '@/domain/numbers';
import type { PaymentProposal } from '@/domain/payment-matching';
import { useLanguage } from '@/i18n/use-language';
import type { DraftFieldProps } from './draft-field-props';

const PAYMENT_TYPES = ['advance', 'balance'] as const;

interface HeadingProps {
  categoryId: string;
  name: string;
  details: string;
  badge?: ReactElement;
  onPress: () => void;
}

function Heading({ categoryId, name, details, badge, onPress }: HeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <PressableScale
        aria-label={[t('assistant.draft.changeCategory', { name }), details].filter(Boolean).join(', ')}
        className="min-h-12 flex-1 flex-row items-center gap-3"
        onPress={onPress}
      >
        <IconTile {...getCategoryAppearance(categoryId)} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="label" {...getLineFitProps(name)} className="shrink">
              {name}
            </Text>
            <Icon icon={ChevronDown} color="muted" size={16} />
          </View>
          {details !== '' && (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </PressableScale>
      {badge}
    </View>
  );
}

export function EntryHeading({ draft, onEdit }: DraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getCategoryName = useCategoryName();
  const allCategories = useRecords('category');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, categoryId, amountCents, liters, fullTank, note } = draft;
  const otherKind = kind === 'expense' ? 'revenue' : 'expense';
  const categories = ([kind, otherKind] as const).flatMap((item) => listSelectableCategories(allCategories, item));
  const price = amountCents === null ? null : calculatePricePerLiter(amountCents, liters);
  const fuelDetails = [
    liters !== null && formatLiters(liters, language),
    price !== null && t('assistant.draft.pricePerLiter', { price: formatUnitPrice(price, language) }),
    fullTank && t('assistant.draft.fullTank'),
  ].filter(Boolean);

  return (
    <>
      <Heading
        categoryId={categoryId}
        name={getCategoryName(categoryId)}
        details={categoryId === 'fuel' && fuelDetails.length > 0 ? fuelDetails.join(' · ') : note}
        badge={<Badge label={t(`common.${kind}`)} tone={kind === 'expense' ? 'negative' : 'positive'} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('entries.category')}
        options={categories.map((category) => ({
          value: category.id,
          label: getCategoryName(category.id),
          description: t(`common.${category.kind}`),
          leading: <IconTile {...getCategoryAppearance(category.id)} />,
        }))}
        value={categoryId}
        onSelect={(id) => onEdit({ categoryId: id, kind: categories.find((item) => item.id === id)?.kind ?? kind })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function PaymentHeading({
  draft,
  payment,
  onEdit,
}: DraftFieldProps & { payment: PaymentProposal }): ReactElement {
  const { t } = useTranslation();
  const remainingCents = payment.dueCents - payment.receivedCents - (draft.amountCents ?? 0);
  const amount = formatMoney(Math.abs(remainingCents), useLanguage());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Heading
        categoryId="other-revenue"
        name={t(`assistant.payment.${payment.paymentType}`)}
        details={t(remainingCents < 0 ? 'assistant.payment.excess' : 'assistant.payment.remaining', { amount })}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('assistant.payment.title')}
        options={PAYMENT_TYPES.map((value) => ({ value, label: t(`assistant.payment.${value}`) }))}
        value={payment.paymentType}
        onSelect={(paymentType) => onEdit({ paymentType, paymentTripId: payment.trip.id })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
