import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDaysToKey } from '@/domain/calendar';
import { createCustomPeriod, type Period } from '@/domain/periods';
import { DayRow } from '../date-rows';
import { Button } from '../ui/button';
import { DividedRows } from '../ui/card';
import { Chip } from '../ui/chip';
import { useDates } from '../use-dates';

interface CustomPeriodFormProps {
  period: Period | null;
  onSelect: (period: Period) => void;
}

interface Preset extends Pick<Period, 'startDate' | 'endDate'> {
  name: 'last7Days' | 'last30Days' | 'thisYear' | 'lastYear';
}

function listPresets(todayKey: string): Preset[] {
  const year = Number(todayKey.slice(0, 4));
  return [
    { name: 'last7Days', startDate: addDaysToKey(todayKey, -6), endDate: todayKey },
    { name: 'last30Days', startDate: addDaysToKey(todayKey, -29), endDate: todayKey },
    { name: 'thisYear', startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    { name: 'lastYear', startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` },
  ];
}

export function CustomPeriodForm({ period, onSelect }: CustomPeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, todayKey } = useDates();
  const [startDate, setStartDate] = useState(period?.startDate ?? `${todayKey.slice(0, 7)}-01`);
  const [endDate, setEndDate] = useState(period?.endDate ?? todayKey);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {listPresets(todayKey).map((preset) => (
          <Chip
            key={preset.name}
            label={t(`reports.period.${preset.name}`)}
            isSelected={preset.startDate === startDate && preset.endDate === endDate}
            onPress={() => onSelect(createCustomPeriod(preset.startDate, preset.endDate, timeZone))}
          />
        ))}
      </View>
      <DividedRows>
        <DayRow label={t('reports.period.from')} value={startDate} onChange={setStartDate} />
        <DayRow label={t('reports.period.to')} value={endDate} onChange={setEndDate} />
      </DividedRows>
      <Button
        label={t('reports.period.apply')}
        onPress={() => onSelect(createCustomPeriod(startDate, endDate, timeZone))}
      />
    </>
  );
}
