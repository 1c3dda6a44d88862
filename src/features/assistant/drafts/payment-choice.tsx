import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TripSheet } from '@/components/trip-sheet';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import type { DraftFieldProps } from './draft-field-props';

/** Switches a freight draft between a payment of a trip and new revenue. */
export function PaymentChoice({
  isPayment,
  onEdit,
}: Pick<DraftFieldProps, 'onEdit'> & { isPayment: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="rounded-tile bg-inset px-3.5 pt-3">
      <Text variant="secondary" tone="muted">
        {t(isPayment ? 'assistant.payment.explanation' : 'assistant.payment.revenueExplanation')}
      </Text>
      <PressableScale
        className="-mt-2 min-h-12 justify-center"
        onPress={() => (isPayment ? onEdit({ paymentTripId: null }) : setIsSheetOpen(true))}
      >
        <Text variant="secondary" tone="accent" className="font-semibold underline">
          {t(isPayment ? 'assistant.payment.asRevenue' : 'assistant.payment.asPayment')}
        </Text>
      </PressableScale>
      <TripSheet
        isOpen={isSheetOpen}
        value={null}
        emptyLabel={t('assistant.payment.asRevenue')}
        onSelect={(paymentTripId) => onEdit({ paymentTripId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
