import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCities } from '@/data/hooks/use-cities';
import { createNamedPosition, type NamedPosition } from '@/domain/places';
import type { Coordinates } from '@/domain/records';
import { Button } from '../ui/button';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { FullScreenMap } from './full-screen-map';

interface MapPickerProps {
  onClose: () => void;
  /** What the position is for, such as "Origin". */
  title: string;
  /** The pin when the picker opens. */
  value: Coordinates | null;
  onSelect: (namedPosition: NamedPosition) => void;
}

export function MapPicker({ onClose, title, value, onSelect }: MapPickerProps): ReactElement {
  const { t } = useTranslation();
  const { cities } = useCities();
  const [pin, setPin] = useState(value);
  const namedPosition = pin && createNamedPosition(cities, pin);

  function confirmPosition(): void {
    if (!namedPosition) return;
    onClose();
    onSelect(namedPosition);
  }

  return (
    <FullScreenMap accessibilityLabel={t('trips.places.map')} pin={pin} onPick={setPin} onClose={onClose}>
      <View aria-live="polite" className="gap-1 pt-2">
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={namedPosition?.name ?? t('trips.places.mapHint')}
          subtitle={title}
        />
        <Button label={t('trips.places.usePlace')} disabled={!namedPosition} onPress={confirmPosition} />
      </View>
    </FullScreenMap>
  );
}
