import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/section-header';
import type { CashAdvance, Driver } from '@/domain/records';
import { SETTLEMENT_ITEM_TYPES, type SettlementItem } from '@/domain/settlements';
import { useLineContext } from '../use-line-context';
import { ItemRow } from './item-row';
import { PagedListCard } from './paged-list-card';

interface ItemSectionsProps {
  driver: Driver;
  items: readonly SettlementItem[];
  onEditCashAdvance?: (cashAdvance: CashAdvance) => void;
}

export function ItemSections({ driver, items, onEditCashAdvance }: ItemSectionsProps): ReactElement {
  const { t } = useTranslation();
  const context = useLineContext(driver);
  const types = SETTLEMENT_ITEM_TYPES.filter((type) => items.some((item) => item.type === type));
  return (
    <>
      {types.map((type) => (
        <Fragment key={type}>
          <SectionHeader title={t(`settlements.sections.${type}`)} />
          <PagedListCard
            items={items.filter((item) => item.type === type)}
            renderRow={(item) => (
              <ItemRow key={item.sourceId} item={item} context={context} onEditCashAdvance={onEditCashAdvance} />
            )}
          />
        </Fragment>
      ))}
    </>
  );
}
