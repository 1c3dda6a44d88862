import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedMap } from '@/components/places/themed-map';
import { Card, ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useDates } from '@/components/use-dates';
import { useNow } from '@/components/use-now';
import { useCities } from '@/data/hooks/use-cities';
import { formatAge } from '@/domain/date-format';
import { createNamedPosition } from '@/domain/places';
import type { Coordinates, Driver } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

function KnownPosition({ lat, lng, seenAt }: Coordinates & { seenAt: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useDates();
  const { cities } = useCities();
  const namedPosition = useMemo(() => createNamedPosition(cities, { lat, lng }), [cities, lat, lng]);
  const age = useNow((now) => formatAge(seenAt, now, language) ?? t('registry.profile.justNow'));

  return (
    <Card className="overflow-hidden p-0">
      <View className="h-48">
        <ThemedMap
          accessibilityLabel={`${t('registry.profile.position')}: ${namedPosition.name}`}
          truckPosition={namedPosition}
        />
      </View>
      <View className="px-4 py-1">
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={namedPosition.name}
          subtitle={`${formatDateTime(seenAt)} · ${age}`}
        />
      </View>
    </Card>
  );
}

export function PositionCard({ driver: { lastLat, lastLng, lastSeenAt } }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  if (lastLat !== null && lastLng !== null && lastSeenAt !== null) {
    return <KnownPosition lat={lastLat} lng={lastLng} seenAt={lastSeenAt} />;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MapPinOff} color="other" />}
        title={t('registry.profile.noPosition')}
        subtitle={t('registry.profile.noPositionMessage')}
      />
    </ListCard>
  );
}
