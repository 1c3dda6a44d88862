import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { EntryRow } from '@/components/entry-row';
import { ListCardSegment } from '@/components/ui/card';
import { useDates } from '@/components/use-dates';
import type { Entry } from '@/domain/records';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { FIRST_PAGE_ENTRY_COUNT, type HistoryRow, listHistoryRows } from '../history-rows';
import { DayHeader } from './day-header';

/** FlashList keeps a type's estimated height when it is within 1 dp of the measured one, which would leave seams. */
function getRowType(row: HistoryRow): string {
  return row.type === 'day' ? row.type : `${row.type}/${row.isFirst}/${row.isLast}`;
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  if (item.type === 'day') return <DayHeader dayKey={item.dayKey} totalCents={item.totalCents} />;
  return (
    <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <EntryRow entry={item.entry} isUnderDayHeader />
    </ListCardSegment>
  );
}

/** FlashList lays out every item that it is given, so it gets a first page that doubles as the user nears its end. */
export const HistoryList = memo(function HistoryList({ entries }: { entries: readonly Entry[] }): ReactElement {
  const { timeZone } = useDates();
  const [entryLimit, setEntryLimit] = useState(FIRST_PAGE_ENTRY_COUNT);
  const rows = useMemo(() => listHistoryRows(entries, timeZone, entryLimit), [entries, timeZone, entryLimit]);

  function extendPage(): void {
    if (entryLimit < entries.length) setEntryLimit(rows.length * 2);
  }

  return (
    <FlashList
      testID="history-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={getRowType}
      onEndReached={extendPage}
      onEndReachedThreshold={4}
      // An entry that is inserted above the first one must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ marginTop: -CARD_GAP / 2 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
    />
  );
});
