import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/data/hooks/use-records';
import { formatRouteName } from '@/domain/route-name';
import { TripSheet } from './trip-sheet';
import { DetailRow } from './ui/detail-row';

interface TripRowProps {
  value: string | null;
  /** As `TripSheet`'s. */
  emptyLabel?: string;
  onSelect: (tripId: string | null) => void;
}

/** The trip field of an entry or a draft. */
export function TripRow(sheetProps: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const trip = useRecord('trip', sheetProps.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={Route}
        label={t('common.tripPicker.title')}
        value={trip ? formatRouteName(trip) : null}
        placeholder={t('common.tripPicker.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      <TripSheet {...sheetProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
