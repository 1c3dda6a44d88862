import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { goBack } from '@/components/go-back';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTopInset } from '@/components/ui/use-screen-insets';
import type { Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { useStartTrip } from './use-start-trip';

interface TripTopBarProps {
  trip: Trip;
  /** Once the map has scrolled away, the bar gets a surface and a title. */
  isOpaque: boolean;
  onOpenMenu: () => void;
}

export function TripTopBar({ trip, isOpaque, onOpenMenu }: TripTopBarProps): ReactElement {
  const { t } = useTranslation();
  const buttonClassName = isOpaque ? undefined : 'border border-border';
  return (
    <View
      className={cx(
        'absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-2 px-5 pb-2',
        isOpaque && 'bg-background',
      )}
      style={{ paddingTop: useTopInset() }}
    >
      <IconButton icon={ChevronLeft} label={t('common.back')} className={buttonClassName} onPress={goBack} />
      {isOpaque && (
        <Text variant="heading" numberOfLines={1} className="flex-1 text-center">
          {formatRouteName(trip)}
        </Text>
      )}
      <IconButton icon={Ellipsis} label={t('common.moreActions')} className={buttonClassName} onPress={onOpenMenu} />
    </View>
  );
}

export function TripActionBar({ trip, onFinish }: { trip: Trip; onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const startTrip = useStartTrip(trip);
  const isPlanned = trip.status === 'planned';
  return (
    <View className="flex-row gap-3">
      {trip.status === 'active' && (
        <Button
          variant="surface"
          className="flex-1 px-2"
          icon={Flag}
          label={t('trips.actions.finish')}
          onPress={onFinish}
        />
      )}
      <Button
        variant={isPlanned ? 'surface' : 'primary'}
        className="flex-1 px-2"
        icon={Plus}
        label={t('trips.actions.addEntry')}
        onPress={() => router.push(`/entries/new?tripId=${trip.id}`)}
      />
      {isPlanned && <Button className="flex-1 px-2" icon={Play} label={t('trips.actions.start')} onPress={startTrip} />}
    </View>
  );
}
