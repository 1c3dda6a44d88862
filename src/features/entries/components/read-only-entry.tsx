import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { HeroAmount } from '@/components/hero-amount';
import { Banner } from '@/components/ui/banner';
import { Card, ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useCategoryName } from '@/components/use-category-name';
import { useEntryReceipts } from '@/data/media/use-media';
import { isCommissionEntryId, isFreightEntryId } from '@/domain/projected-entries';
import type { Entry } from '@/domain/records';
import { EntryDetails } from './entry-details';
import { ReceiptRow } from './receipt-row';

function getReadOnlyReason(entryId: string): 'commission' | 'freight' | 'otherUser' {
  if (isCommissionEntryId(entryId)) return 'commission';
  return isFreightEntryId(entryId) ? 'freight' : 'otherUser';
}

export function ReadOnlyEntry({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const receipts = useEntryReceipts(entry.id);

  return (
    <Screen header={<StackHeader isForm title={t('entries.title')} />}>
      <Card>
        <View className="-mt-3">
          <ListRow
            leading={<IconTile {...getCategoryAppearance(entry.categoryId)} />}
            title={getCategoryName(entry.categoryId)}
            subtitle={t(`common.${entry.kind}`)}
          />
        </View>
        <HeroAmount cents={entry.amountCents} />
      </Card>
      <EntryDetails entry={entry} />
      {receipts.length > 0 && (
        <ListCard>
          {receipts.map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </ListCard>
      )}
      <Banner icon={Lock} tone="accent" message={t(`entries.readOnly.${getReadOnlyReason(entry.id)}`)} />
    </Screen>
  );
}
