import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '@/data/hooks/use-cities';
import { createCityIndex, searchCities } from '@/domain/cities';
import { createCityPosition, type NamedPosition } from '@/domain/places';
import type { Coordinates } from '@/domain/records';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { DividedRows } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { SkeletonCards } from '../ui/skeleton';
import { Text } from '../ui/text';
import { MapPicker } from './map-picker';

const MAX_RESULT_COUNT = 15;

interface CitySheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The pin that the map pick starts from. */
  value: Coordinates | null;
  onSelect: (namedPosition: NamedPosition) => void;
  /** Listed before the user types, in place of the start of the city list. */
  recentPlaces?: readonly NamedPosition[];
  /** More ways to choose, such as the current position. Shown before the user types. */
  children?: ReactNode;
}

function CitySearch({
  onSelect,
  onOpenMap,
  recentPlaces = [],
  children,
}: Pick<CitySheetProps, 'onSelect' | 'recentPlaces' | 'children'> & { onOpenMap: () => void }): ReactElement {
  const { t } = useTranslation();
  const { cities, status, loadCities } = useCities();
  const [query, setQuery] = useState('');
  const cityIndex = useMemo(() => createCityIndex(cities), [cities]);
  const hasQuery = query.trim() !== '';
  const namedPositions =
    !hasQuery && recentPlaces.length > 0
      ? recentPlaces
      : searchCities(cityIndex, query, MAX_RESULT_COUNT).map(createCityPosition);

  return (
    <>
      <SearchField autoFocus value={query} onChangeText={setQuery} placeholder={t('trips.places.search')} />
      {status === 'failed' && (
        <Banner
          icon={WifiOff}
          tone="warning"
          message={t('trips.places.loadFailed')}
          action={{ label: t('common.retry'), onPress: loadCities }}
        />
      )}
      {status === 'ready' && hasQuery && namedPositions.length === 0 && (
        <Text tone="muted">{t('trips.places.noMatches')}</Text>
      )}
      {(!hasQuery || namedPositions.length === 0) && (
        <Button variant="tinted" size="medium" icon={MapIcon} label={t('trips.places.pickOnMap')} onPress={onOpenMap} />
      )}
      {!hasQuery && children}
      <DividedRows>
        {namedPositions.map((namedPosition) => (
          <ListRow
            key={namedPosition.name}
            title={namedPosition.name}
            leading={<Icon icon={MapPin} color="muted" size={20} />}
            trailing={null}
            onPress={() => onSelect(namedPosition)}
          />
        ))}
      </DividedRows>
      {status === 'loading' && <SkeletonCards heights={[96]} />}
    </>
  );
}

/** Picks a place by offline city search or on the map, and closes. Keep it mounted while closed: it owns the map. */
export function CitySheet({ isOpen, onClose, title, value, onSelect, ...searchProps }: CitySheetProps): ReactElement {
  const [isMapOpen, setIsMapOpen] = useState(false);

  function selectPosition(namedPosition: NamedPosition): void {
    onClose();
    onSelect(namedPosition);
  }

  function openMap(): void {
    onClose();
    setIsMapOpen(true);
  }

  return (
    <>
      <Sheet isTall isOpen={isOpen} onClose={onClose} title={title}>
        <CitySearch onSelect={selectPosition} onOpenMap={openMap} {...searchProps} />
      </Sheet>
      {isMapOpen && <MapPicker onClose={() => setIsMapOpen(false)} title={title} value={value} onSelect={onSelect} />}
    </>
  );
}
