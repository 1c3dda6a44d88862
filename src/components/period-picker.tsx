import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/periods';
import { PeriodSheet } from './periods/period-sheet';
import { usePeriodText } from './periods/use-period-text';
import { Chip } from './ui/chip';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** A pill that names `period` and opens the sheet for a month or a custom period. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = usePeriodText()(period);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('reports.period.title')}: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <PeriodSheet isOpen={isOpen} onClose={() => setIsOpen(false)} period={period} onSelect={onChange} />
    </>
  );
}
