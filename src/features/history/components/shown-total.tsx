import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/domain/numbers';
import { sumEntries } from '@/domain/period-totals';
import type { Entry } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

/** Revenue minus expenses of every entry in the list, and their count. */
export function ShownTotal({ entries }: { entries: readonly Entry[] }): ReactElement {
  const { t } = useTranslation();
  const formattedCount = formatNumber(entries.length, useLanguage());
  const { profitCents } = useMemo(() => sumEntries(entries), [entries]);
  return (
    <View accessible aria-live="polite" className="items-end">
      <MoneyText testID="history-total" cents={profitCents} meaning="flow" />
      <Text variant="secondary" tone="muted">
        {t('history.entryCount', { count: entries.length, formattedCount })}
      </Text>
    </View>
  );
}
