import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { useCategoryName } from '@/components/use-category-name';
import { useTripTotals } from '@/data/hooks/use-entries';
import { useRecord, useTripPayments } from '@/data/hooks/use-records';
import { formatCostPerKm, formatMoney } from '@/domain/money';
import { calculateTripBalance } from '@/domain/payments';
import type { Entry, Payment, Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { SavedSummary } from './saved-summary';

interface SavedCardProps {
  showsFigures: boolean;
  undoButton: ReactNode;
}

/** The trip's current figures: its profit, and what the saved record changed. */
function TripFigures({ trip, isPayment = false }: { trip: Trip; isPayment?: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { profitCents, costPerKmCents } = useTripTotals(trip);
  const { outstandingCents } = calculateTripBalance(trip, useTripPayments(trip.id));
  return (
    <StatTileRow>
      <StatTile
        label={t(profitCents < 0 ? 'assistant.saved.loss' : 'assistant.saved.profit')}
        value={formatMoney(profitCents, language)}
        valueTone={profitCents < 0 ? 'negative' : 'positive'}
      />
      {isPayment ? (
        <StatTile label={t('assistant.payment.outstanding')} value={formatMoney(outstandingCents, language)} />
      ) : (
        <StatTile label={t('assistant.saved.costPerKm')} value={formatCostPerKm(costPerKmCents, language)} />
      )}
    </StatTileRow>
  );
}

export function SavedEntryCard({ entry, showsFigures, undoButton }: SavedCardProps & { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const trip = useRecord('trip', entry.tripId);
  return (
    <Card className="gap-2.5 p-3.5">
      <SavedSummary
        record={entry}
        categoryId={entry.categoryId}
        name={getCategoryName(entry.categoryId)}
        status={t(trip ? 'assistant.saved.onTrip' : 'assistant.saved.withoutTrip')}
        onPress={() => router.navigate(`/entries/${entry.id}/edit`)}
      />
      {trip && showsFigures && <TripFigures trip={trip} />}
      {undoButton}
    </Card>
  );
}

export function SavedPaymentCard({
  payment,
  showsFigures,
  undoButton,
}: SavedCardProps & { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const trip = useRecord('trip', payment.tripId);
  return (
    <Card className="gap-2.5 p-3.5">
      <SavedSummary
        record={payment}
        categoryId="other-revenue"
        name={t(`assistant.payment.${payment.paymentType}`)}
        status={t('assistant.saved.payment')}
        onPress={() => router.navigate(`/trips/${payment.tripId}`)}
      />
      {trip && showsFigures && <TripFigures trip={trip} isPayment />}
      {undoButton}
    </Card>
  );
}
