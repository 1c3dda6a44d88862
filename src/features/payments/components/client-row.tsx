import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { useShareText } from '@/components/use-share-text';
import { useRecord } from '@/data/hooks/use-records';
import { formatMoney } from '@/domain/money';
import type { ClientReceivables } from '@/domain/payments';
import { useLanguage } from '@/i18n/use-language';
import { formatClientStatement } from '../client-statement';

/** Trips without a client have no statement, since it could show one payer's freight to another. */
export function ClientRow({ receivables }: { receivables: ClientReceivables }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const shareText = useShareText();
  const client = useRecord('client', receivables.clientId);
  const tripCountText = t('payments.receivables.tripCount', { count: receivables.balances.length });

  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {client?.name ?? t('payments.receivables.noClient')}
        </Text>
        <Text variant="secondary" tone="muted">
          {`${formatMoney(receivables.outstandingCents, language)} · ${tripCountText}`}
        </Text>
      </View>
      {client && (
        <IconButton
          icon={Share}
          variant="inset"
          label={t('payments.receivables.share', { client: client.name })}
          onPress={() =>
            shareText(formatClientStatement(client.name, receivables, { t, language, timeZone, todayKey }))
          }
        />
      )}
    </View>
  );
}
