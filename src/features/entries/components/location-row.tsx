import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/permission-notice';
import { CitySheet } from '@/components/places/city-sheet';
import type { CurrentLocation } from '@/components/places/use-current-location';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { type EntryValues, NO_LOCATION } from '../entry-values';

interface LocationRowProps {
  value: EntryValues['location'];
  currentLocation: CurrentLocation;
  onChange: (location: EntryValues['location']) => void;
}

function CurrentLocationOption({
  status,
  onPress,
}: {
  status: CurrentLocation['status'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'off') {
    return (
      <Text variant="secondary" tone="muted">
        {t('entries.location.sharingOff')}
      </Text>
    );
  }
  if (status === 'blocked') {
    const texts = { title: t('entries.location.deniedTitle'), message: t('entries.location.deniedMessage') };
    return <PermissionNotice icon={LocateFixed} {...texts} status={status} onRequest={onPress} />;
  }
  return (
    <Button
      variant="tinted"
      size="medium"
      icon={LocateFixed}
      label={t('entries.location.useCurrent')}
      onPress={onPress}
    />
  );
}

export function LocationRow({ value, currentLocation, onChange }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lat, lng, placeName } = value === 'current' ? (currentLocation.location ?? NO_LOCATION) : value;
  const position = lat !== null && lng !== null ? { lat, lng } : null;
  const text = placeName ?? (position && t('entries.location.unnamed'));

  function getPlaceholder(): string {
    const status = value === 'current' ? currentLocation.status : null;
    return status === 'locating' || status === 'unavailable' ? t(`entries.location.${status}`) : t('common.optional');
  }

  function selectLocation(location: EntryValues['location']): void {
    setIsSheetOpen(false);
    onChange(location);
    if (location === 'current') void currentLocation.requestLocation();
  }

  return (
    <>
      <DetailRow
        icon={MapPin}
        label={t('entries.location.label')}
        value={text}
        placeholder={getPlaceholder()}
        onPress={() => setIsSheetOpen(true)}
      />
      <CitySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entries.location.label')}
        value={position}
        onSelect={(city) => onChange({ lat: city.lat, lng: city.lng, placeName: city.name })}
      >
        <CurrentLocationOption status={currentLocation.status} onPress={() => selectLocation('current')} />
        {text !== null && (
          <Button
            variant="inset"
            size="medium"
            icon={MapPinOff}
            label={t('entries.location.none')}
            onPress={() => selectLocation(NO_LOCATION)}
          />
        )}
      </CitySheet>
    </>
  );
}
