import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripDatesText } from '@/components/trips/use-trip-dates';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useShareText } from '@/components/use-share-text';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import type { Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { canApplyTripAction } from '@/domain/trip-status';
import { useLanguage } from '@/i18n/use-language';
import { useDeleteTrip } from '../use-delete-trip';
import { CancelTripForm } from './cancel-trip-form';
import { CorrectKmForm, FinishTripForm } from './km-forms';
import { formatTripSummary } from './trip-summary-text';

export type TripSheetName = 'menu' | 'finish' | 'cancel' | 'correctKm';

interface TripSheetsProps {
  trip: Trip;
  openSheet: TripSheetName | null;
  onChange: (sheet: TripSheetName | null) => void;
}

interface MenuAction {
  name: 'edit' | 'correctKm' | 'share' | 'cancel' | 'delete';
  icon: LucideIcon;
  isAvailable: boolean;
  isDestructive?: boolean;
  run: () => void;
}

function TripMenu({ trip, openSheet, onChange }: TripSheetsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records } = useUserSession();
  const isOwner = useAccount().user.role === 'owner';
  const datesText = useTripDatesText(trip);
  const shareText = useShareText();
  const deleteTrip = useDeleteTrip(trip.id);

  const shareSummary = (): void => void shareText(formatTripSummary(trip, { t, language, records, datesText }));
  const canCancel = canApplyTripAction(trip, 'cancel');
  const actions: MenuAction[] = [
    { name: 'edit', icon: Pencil, isAvailable: isOwner, run: () => router.push(`/trips/${trip.id}/edit`) },
    { name: 'correctKm', icon: Gauge, isAvailable: trip.status === 'finished', run: () => onChange('correctKm') },
    { name: 'share', icon: Share, isAvailable: true, run: shareSummary },
    { name: 'cancel', icon: Ban, isAvailable: canCancel, isDestructive: true, run: () => onChange('cancel') },
    { name: 'delete', icon: Trash, isAvailable: deleteTrip !== null, isDestructive: true, run: () => deleteTrip?.() },
  ];
  const options = actions
    .filter(({ isAvailable }) => isAvailable)
    .map(({ name, icon, isDestructive }) => ({
      value: name,
      label: t(`trips.actions.${name}`),
      leading: <IconTile icon={icon} color={isDestructive ? 'negative' : 'accent'} />,
    }));

  return (
    <OptionSheet
      isOpen={openSheet === 'menu'}
      onClose={() => onChange(null)}
      title={formatRouteName(trip)}
      options={options}
      onSelect={(selectedName) => actions.find(({ name }) => name === selectedName)?.run()}
    />
  );
}

export function TripSheets({ trip: record, openSheet, onChange }: TripSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { trip } = useLiveTrip(record);
  const closeSheet = (): void => onChange(null);

  return (
    <>
      <TripMenu trip={trip} openSheet={openSheet} onChange={onChange} />
      <Sheet isOpen={openSheet === 'finish'} onClose={closeSheet} title={t('trips.finish.title')}>
        <FinishTripForm trip={trip} onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'correctKm'} onClose={closeSheet} title={t('trips.actions.correctKm')}>
        <CorrectKmForm trip={trip} onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'cancel'} onClose={closeSheet} title={t('trips.cancel.title')}>
        <CancelTripForm trip={trip} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
