import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCities } from '@/data/hooks/use-cities';
import { createPositionPlace, type NamedPlace } from '@/domain/places';
import type { Coordinates } from '@/domain/records';
import { GUTTER } from '@/theme/layout';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { useTopInset } from '../ui/use-screen-insets';
import { ThemedMap } from './themed-map';

/** The height, in dp, of the panel's rounded edge over the map. */
const PANEL_OVERLAP = 28;

interface MapPickerProps {
  isOpen: boolean;
  onClose: () => void;
  /** What the place is for, such as "Origin". */
  title: string;
  /** The pin when the picker opens. */
  value: Coordinates | null;
  onSelect: (place: NamedPlace) => void;
}

function MapPickerContent({ onClose, title, value, onSelect }: MapPickerProps): ReactElement {
  const { t } = useTranslation();
  const { cities } = useCities();
  const topInset = useTopInset();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const [pin, setPin] = useState(value);
  const place = pin && createPositionPlace(cities, pin);

  function confirmPlace(): void {
    if (!place) return;
    onClose();
    onSelect(place);
  }

  return (
    <View className="flex-1 bg-background">
      <View className="flex-1" style={{ marginBottom: -PANEL_OVERLAP }}>
        <ThemedMap
          accessibilityLabel={t('trips.places.map')}
          pin={pin}
          onPick={setPin}
          topInset={topInset}
          bottomInset={PANEL_OVERLAP}
        />
      </View>
      <View className="absolute left-5" style={{ top: topInset }}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <View aria-live="polite" className="gap-1 rounded-t-sheet bg-card px-5 pt-2" style={{ paddingBottom }}>
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={place?.name ?? t('trips.places.mapHint')}
          subtitle={title}
        />
        <Button label={t('trips.places.usePlace')} disabled={!place} onPress={confirmPlace} />
      </View>
    </View>
  );
}

/** Full screen, not a sheet: a sheet's drag would take the map's pan gesture. */
export function MapPicker(props: MapPickerProps): ReactElement | null {
  if (!props.isOpen) return null;
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <MapPickerContent {...props} />
    </Modal>
  );
}
