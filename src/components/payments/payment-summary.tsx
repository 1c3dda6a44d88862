import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { isOverdue, type TripBalance } from '@/domain/payments';
import { useLanguage } from '@/i18n/use-language';
import { Badge } from '../ui/badge';
import { ProgressBar } from '../ui/progress-bar';
import { StatTile, StatTileRow } from '../ui/stat-tile';
import { Text } from '../ui/text';
import { useDates } from '../use-dates';
import { useDueDateText } from './use-due-date-text';

export function PaymentSummary({ balance }: { balance: TripBalance }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dueDateText = useDueDateText(balance);
  const isLate = isOverdue(balance, useDates().todayKey);
  const { receivedCents, outstandingCents, overpaidCents, receivedFraction } = balance;

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {t('payments.title')}
        </Text>
        {outstandingCents === 0 && <Badge icon={Check} label={t('payments.paid')} tone="positive" />}
        {dueDateText !== null && <Badge label={dueDateText} tone={isLate ? 'negative' : 'muted'} />}
      </View>
      <ProgressBar fraction={receivedFraction} label={t('payments.received')} color="positive" />
      <StatTileRow>
        <StatTile label={t('payments.received')} value={formatMoney(receivedCents, language)} />
        {overpaidCents > 0 ? (
          <StatTile label={t('payments.overpaid')} value={formatMoney(overpaidCents, language)} valueTone="warning" />
        ) : (
          <StatTile
            label={t('payments.outstanding')}
            value={formatMoney(outstandingCents, language)}
            valueTone={isLate ? 'negative' : 'foreground'}
          />
        )}
      </StatTileRow>
    </>
  );
}
