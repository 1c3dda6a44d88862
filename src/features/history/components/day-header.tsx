import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { classifyDay } from '@/domain/calendar';
import { formatDayHeader } from '@/domain/date-format';
import { useLanguage } from '@/i18n/use-language';

export function DayHeader({ dayKey, totalCents }: { dayKey: string; totalCents: number }): ReactElement {
  const language = useLanguage();
  const { todayKey, formatRelativeDay } = useDates();
  const isNearToday = classifyDay(dayKey, todayKey) !== 'other';
  return (
    <View accessible role="heading" className="flex-row items-center gap-3 px-1 pt-4 pb-2">
      <Text variant="secondary" tone="muted" className="flex-1 font-semibold">
        {isNearToday ? formatRelativeDay(dayKey) : formatDayHeader(dayKey, language, todayKey)}
      </Text>
      <MoneyText cents={totalCents} meaning="flow" variant="secondary" tone={totalCents > 0 ? 'positive' : 'muted'} />
    </View>
  );
}
