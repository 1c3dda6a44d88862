import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '@/data/hooks/use-records';
import { useEntryReceiptCount, useHasUnsentReceipt } from '@/data/media/use-media';
import { formatTime } from '@/domain/date-format';
import { getSignedAmountCents } from '@/domain/money';
import type { Entry } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { getDayKey } from '@/domain/time-zone';
import { getCategoryAppearance } from './category-appearance';
import { MoneyText } from './money-text';
import { SyncMark } from './sync-mark';
import { Icon } from './ui/icon';
import { IconTile } from './ui/icon-tile';
import { PressableScale } from './ui/pressable-scale';
import { Text } from './ui/text';
import { useCategoryName } from './use-category-name';
import { useDates } from './use-dates';
import { useIsNarrowWindow } from './use-is-narrow-window';

function ReceiptMark({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const receiptCount = useEntryReceiptCount(entryId);
  const tone = useHasUnsentReceipt(entryId) ? 'warning' : 'muted';
  if (receiptCount === 0) return null;
  return (
    <View aria-label={t('common.receiptCount', { count: receiptCount })} className="flex-row items-center gap-0.5">
      <Icon icon={Paperclip} color={tone} size={14} />
      <Text variant="secondary" tone={tone}>
        {receiptCount}
      </Text>
    </View>
  );
}

/** `isUnderDayHeader` shows the time in place of the day. */
export function EntryRow({
  entry,
  isUnderDayHeader = false,
}: {
  entry: Entry;
  isUnderDayHeader?: boolean;
}): ReactElement {
  const getCategoryName = useCategoryName();
  const { timeZone, todayKey, formatRelativeDay } = useDates();
  const trip = useRecord('trip', entry.tripId);
  const dayKey = getDayKey(entry.occurredAt, timeZone);
  const dateText =
    isUnderDayHeader || dayKey === todayKey ? formatTime(entry.occurredAt, timeZone) : formatRelativeDay(dayKey);
  const variant = useIsNarrowWindow() ? 'secondary' : 'label';
  const description = entry.note || entry.placeName || (trip && formatRouteName(trip));

  return (
    <PressableScale
      testID="entry-row"
      className="flex-row items-center gap-3 py-3"
      onPress={() => router.push(`/entries/${entry.id}/edit`)}
    >
      <IconTile {...getCategoryAppearance(entry.categoryId)} />
      <View className="flex-1">
        {/* The amount moves below a name that it would cut. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant={variant} numberOfLines={1} className="max-w-full font-semibold">
            {getCategoryName(entry.categoryId)}
          </Text>
          <MoneyText cents={getSignedAmountCents(entry)} meaning="flow" variant={variant} className="font-semibold" />
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" tone="muted" numberOfLines={1} className="flex-1">
            {description ? `${dateText} · ${description}` : dateText}
          </Text>
          <ReceiptMark entryId={entry.id} />
          <SyncMark record={entry} />
        </View>
      </View>
    </PressableScale>
  );
}
