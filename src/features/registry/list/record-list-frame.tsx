import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstLoadGate } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { ListCardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { useBottomInset } from '@/components/ui/use-screen-insets';
import { useUserSession } from '@/data/hooks/use-session';
import { GUTTER } from '@/theme/layout';
import { getUpgradePath, REGISTRY_SECTIONS, type RegistryRecord, type RegistryType } from '../registry-types';
import { createListItems, type ListItem, matchesQuery } from './list-items';

const MIN_SEARCHABLE_RECORD_COUNT = 12;

interface RecordListFrameProps<Item extends RegistryRecord> {
  type: RegistryType;
  /** In display order. Archived ones move to a section at the end. */
  records: readonly Item[];
  row: ComponentType<{ record: Item }>;
  getSearchText: (record: Item) => string;
  /** Divides the records that are not archived into sections. */
  getSectionTitle?: (record: Item) => string;
}

/** What every registry list has around its rows: search, sections, the add button and the empty states. */
export function RecordListFrame<Item extends RegistryRecord>({
  type,
  records,
  row: Row,
  getSearchText,
  getSectionTitle,
}: RecordListFrameProps<Item>): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();
  const [query, setQuery] = useState('');
  const { path, icon } = REGISTRY_SECTIONS[type];
  const title = t(`registry.types.${type}.title`);
  const addAction = {
    label: t(`registry.types.${type}.newTitle`),
    onPress: () => router.push(getUpgradePath(session, type) ?? `${path}/new`),
  };

  const matches = query === '' ? records : records.filter((record) => matchesQuery(getSearchText(record), query));
  const items = createListItems(
    [...matches.filter(({ archived }) => !archived), ...matches.filter(({ archived }) => archived)],
    (record) => (record.archived ? t(`registry.types.${type}.archivedSection`) : (getSectionTitle?.(record) ?? null)),
  );

  function renderItem({ item }: { item: ListItem<Item> }): ReactElement {
    if (item.type === 'title') {
      return (
        <View className="pb-2.5">
          <SectionHeader title={item.title} />
        </View>
      );
    }
    return (
      <View className={item.isLast ? 'pb-2' : undefined}>
        <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <Row record={item.record} />
        </ListCardSegment>
      </View>
    );
  }

  const header = (
    <>
      <StackHeader title={title} />
      <SyncBanner />
      {(records.length >= MIN_SEARCHABLE_RECORD_COUNT || query !== '') && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      )}
    </>
  );
  const emptyState =
    query === '' ? (
      <EmptyState
        icon={icon}
        title={t(`registry.types.${type}.emptyTitle`)}
        message={t(`registry.types.${type}.emptyMessage`)}
        action={addAction}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('registry.noMatches.title')}
        message={t('registry.noMatches.message')}
        action={{ label: t('registry.noMatches.action'), onPress: () => setQuery('') }}
      />
    );

  return (
    <FirstLoadGate title={title}>
      <Screen header={header} isScrollable={false}>
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={(item) => item.type}
          // A record that is inserted above the first one must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
          ListEmptyComponent={emptyState}
        />
        {items.length > 0 && <FloatingButton icon={Plus} {...addAction} />}
      </Screen>
    </FirstLoadGate>
  );
}
