import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryRow } from '@/components/entry-row';
import { Button } from '@/components/ui/button';
import { Card, ListCardSegment } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useTripEntries } from '@/data/hooks/use-entries';
import { useSyncPolling } from '@/data/hooks/use-sync';
import type { Entry, Trip } from '@/domain/records';
import { canApplyTripAction } from '@/domain/trip-status';
import { TripLoader } from './components/trip-loader';
import { TripActionBar, TripTopBar } from './detail/trip-bars';
import { TripFacts } from './detail/trip-facts';
import { MAP_HEIGHT } from './detail/trip-map';
import { TripOverview } from './detail/trip-overview';
import { type TripSheetName, TripSheets } from './detail/trip-sheets';

const LIVE_POLL_INTERVAL_MS = 10_000;
/** The scroll offset, in dp, at which the panel below the map reaches the top bar. */
const OPAQUE_BAR_OFFSET = MAP_HEIGHT - 80;

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const entries = useTripEntries(trip.id);
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<TripSheetName | null>(null);
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  useSyncPolling(isFocused && trip.status === 'active' ? LIVE_POLL_INTERVAL_MS : null);

  function renderEntry({ item, index }: { item: Entry; index: number }): ReactElement {
    return (
      <View className="px-5">
        <ListCardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow entry={item} />
        </ListCardSegment>
      </View>
    );
  }

  const listFooter = (
    <View className="gap-3 px-5 pb-5">
      {entries.length === 0 && (
        <Card>
          <Text tone="muted">{t('trips.detail.noEntries')}</Text>
        </Card>
      )}
      <View className={entries.length === 0 ? 'gap-3' : 'gap-3 pt-3'}>
        <TripFacts trip={trip} />
      </View>
      {canApplyTripAction(trip, 'cancel') && (
        <Button
          variant="destructive"
          size="medium"
          label={t('trips.actions.cancel')}
          onPress={() => setOpenSheet('cancel')}
        />
      )}
    </View>
  );

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      footer={<TripActionBar trip={trip} onFinish={() => setOpenSheet('finish')} />}
    >
      <TripTopBar trip={trip} isOpaque={isMapScrolledAway} onOpenMenu={() => setOpenSheet('menu')} />
      <View testID="trip-detail" className="flex-1 bg-background">
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<TripOverview trip={trip} />}
          ListFooterComponent={listFooter}
          // A new entry must not scroll the totals out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          onScroll={({ nativeEvent }) => setIsMapScrolledAway(nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}
        />
      </View>
      <TripSheets trip={trip} openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
}

export function TripDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return <TripLoader title={t('trips.detail.title')} component={TripDetail} />;
}
