import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/permission-notice';
import { CitySheet } from '@/components/places/city-sheet';
import type { CurrentPlace } from '@/components/places/use-current-place';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { type EntryValues, NO_PLACE } from '../entry-values';

interface PlaceRowProps {
  value: EntryValues['place'];
  currentPlace: CurrentPlace;
  onChange: (place: EntryValues['place']) => void;
}

function CurrentPlaceOption({
  status,
  onPress,
}: {
  status: CurrentPlace['status'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'off') {
    return (
      <Text variant="secondary" tone="muted">
        {t('entries.place.sharingOff')}
      </Text>
    );
  }
  if (status === 'blocked') {
    const texts = { title: t('entries.place.deniedTitle'), message: t('entries.place.deniedMessage') };
    return <PermissionNotice icon={LocateFixed} {...texts} status={status} onRequest={onPress} />;
  }
  return (
    <Button variant="tinted" size="medium" icon={LocateFixed} label={t('entries.place.useCurrent')} onPress={onPress} />
  );
}

export function PlaceRow({ value, currentPlace, onChange }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lat, lng, placeName } = value === 'current' ? (currentPlace.place ?? NO_PLACE) : value;
  const position = lat !== null && lng !== null ? { lat, lng } : null;
  const text = placeName ?? (position && t('entries.place.unnamed'));

  function getPlaceholder(): string {
    const status = value === 'current' ? currentPlace.status : null;
    return status === 'locating' || status === 'unavailable' ? t(`entries.place.${status}`) : t('common.optional');
  }

  function selectPlace(place: EntryValues['place']): void {
    setIsSheetOpen(false);
    onChange(place);
    if (place === 'current') void currentPlace.locate();
  }

  return (
    <>
      <DetailRow
        icon={MapPin}
        label={t('entries.place.label')}
        value={text}
        placeholder={getPlaceholder()}
        onPress={() => setIsSheetOpen(true)}
      />
      <CitySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entries.place.label')}
        value={position}
        onSelect={(place) => onChange({ lat: place.lat, lng: place.lng, placeName: place.name })}
      >
        <CurrentPlaceOption status={currentPlace.status} onPress={() => selectPlace('current')} />
        {text !== null && (
          <Button
            variant="inset"
            size="medium"
            icon={MapPinOff}
            label={t('entries.place.none')}
            onPress={() => selectPlace(NO_PLACE)}
          />
        )}
      </CitySheet>
    </>
  );
}
