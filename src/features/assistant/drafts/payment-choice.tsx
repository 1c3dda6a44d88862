import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TripSheet } from '@/components/trip-sheet';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import type { DraftFieldProps } from './draft-field-props';

interface PaymentChoiceProps extends Pick<DraftFieldProps, 'onEdit'> {
  isPayment: boolean;
  hasReceipt: boolean;
}

/** Switches a freight draft between a payment of a trip and new revenue. */
export function PaymentChoice({ isPayment, hasReceipt, onEdit }: PaymentChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PressableScale
        className="min-h-12 justify-center rounded-tile bg-inset px-3.5 py-1.5"
        onPress={() => (isPayment ? onEdit({ paymentTripId: null }) : setIsSheetOpen(true))}
      >
        <Text variant="secondary" tone="muted">
          {t(isPayment ? 'assistant.payment.explanation' : 'assistant.payment.revenueExplanation')}
        </Text>
        {isPayment && hasReceipt && (
          <Text variant="secondary" tone="muted">
            {t('assistant.payment.fileStaysInChat')}
          </Text>
        )}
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
    </>
  );
}
