import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';

const PAGE_SIZE = 12;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Must set a key. */
  renderRow: (item: Item) => ReactNode;
}

/** Mounts one page of rows at a time, since a long period can hold thousands. */
export function PagedListCard<Item>({ items, renderRow }: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="plain"
          size="medium"
          label={t('settlements.showMore', { remainingCount: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
