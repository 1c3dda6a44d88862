import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createMonthPeriod, type Period } from '@/domain/periods';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import { useDates } from '../use-dates';
import { CustomPeriodForm } from './custom-period-form';
import { MonthGrid } from './month-grid';

const MODES = ['month', 'custom'] as const;

interface PeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  period: Period | null;
  onSelect: (period: Period) => void;
}

function PeriodOptions({ period, onSelect }: Pick<PeriodSheetProps, 'period' | 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDates();
  const [mode, setMode] = useState<(typeof MODES)[number]>(period?.monthKey === null ? 'custom' : 'month');
  return (
    <>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`reports.period.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'month' ? (
        <MonthGrid
          selectedMonthKey={period?.monthKey ?? null}
          onSelect={(monthKey) => onSelect(createMonthPeriod(monthKey, timeZone))}
        />
      ) : (
        <CustomPeriodForm period={period} onSelect={onSelect} />
      )}
    </>
  );
}

/** Picks a month or a custom period, and closes. */
export function PeriodSheet({ isOpen, onClose, period, onSelect }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectPeriod(selectedPeriod: Period): void {
    onClose();
    onSelect(selectedPeriod);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reports.period.title')}>
      <PeriodOptions period={period} onSelect={selectPeriod} />
    </Sheet>
  );
}
