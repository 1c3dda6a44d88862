import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { markTripPaid } from '@/data/commands/payment-commands';
import { canEditPayment } from '@/data/commands/record-access';
import { useTripPayments } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { calculateTripBalance } from '@/domain/payments';
import type { Payment, Trip } from '@/domain/records';
import { Button } from '../ui/button';
import { Card, DividedRows } from '../ui/card';
import { useCommand } from '../use-command';
import { PaymentSheet } from './payment-sheet';
import { PaymentSummary } from './payment-summary';
import { TransferRow } from './transfer-row';
import { useTransferEditor } from './use-transfer-editor';

/** What the client has paid and still owes on a trip. Shows nothing for a trip without freight or payments. */
export function TripPaymentsCard({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const payments = useTripPayments(trip.id);
  const { runUndoableCommand } = useCommand();
  const { isOpen, target, openEditor, closeEditor } = useTransferEditor<Payment>();
  const balance = calculateTripBalance(trip, payments);
  if (balance.dueCents === 0 && payments.length === 0) return null;

  return (
    <Card testID="trip-payments" className="gap-3">
      <PaymentSummary balance={balance} />
      {payments.length > 0 && (
        <View className="-my-2">
          <DividedRows>
            {payments.map((payment) => (
              <TransferRow
                key={payment.id}
                title={t(`payments.types.${payment.paymentType}`)}
                transfer={payment}
                onPress={canEditPayment(account, payment) ? () => openEditor(payment) : undefined}
              />
            ))}
          </DividedRows>
        </View>
      )}
      {balance.outstandingCents > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="inset"
            size="medium"
            className="grow px-3"
            icon={Plus}
            label={t('payments.add')}
            aria-label={t('payments.form.newTitle')}
            onPress={() => openEditor()}
          />
          <Button
            variant="tinted"
            size="medium"
            className="grow px-3"
            icon={Check}
            label={t('payments.markPaid')}
            onPress={() => runUndoableCommand(t('payments.markedPaid'), (session) => markTripPaid(session, trip.id))}
          />
        </View>
      )}
      {target && (
        <PaymentSheet key={target.key} balance={balance} target={target} isOpen={isOpen} onClose={closeEditor} />
      )}
    </Card>
  );
}
