import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferEditor } from '@/components/payments/use-transfer-editor';
import { PeriodPicker } from '@/components/period-picker';
import { SyncBanner } from '@/components/sync-banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';
import { useUnsettledItems } from '@/data/hooks/use-unsettled-items';
import type { CashAdvance, Driver } from '@/domain/records';
import { extendPeriodToItems, selectPeriodItems } from '@/domain/settlements';
import { useSettlementPeriod } from '../use-settlement-period';
import { CashAdvanceSheet } from './cash-advance-sheet';
import { CloseButton } from './close-button';
import { ItemSections } from './item-sections';
import { PastSettlements } from './past-settlements';
import { SettlementHints } from './settlement-hints';
import { SettlementSummary } from './settlement-summary';
import { SettlementTitle } from './settlement-title';
import { ShareButton } from './share-button';

/** What is unsettled in a period. A driver only reads it. */
export function OpenSettlement({ driver, title }: { driver: Driver; title: string }): ReactElement {
  const { t } = useTranslation();
  const { role, timeZone } = useAccount().user;
  const [period, setPeriod] = useSettlementPeriod();
  const { isOpen, target, openEditor, closeEditor } = useTransferEditor<CashAdvance>();
  const datedItems = useUnsettledItems(driver);
  const items = selectPeriodItems(datedItems, period);
  const hasItems = items.length > 0;
  const isOwner = role === 'owner';
  const shareButton = <ShareButton driver={driver} settlement={{ ...period, status: 'open', items }} />;

  return (
    <Screen
      header={<StackHeader title={title} trailing={hasItems && shareButton} />}
      footer={isOwner && hasItems && <CloseButton driver={driver} period={period} items={items} />}
    >
      <SyncBanner />
      <SettlementTitle driver={driver} trailing={<PeriodPicker period={period} onChange={setPeriod} />} />
      <SettlementSummary items={items} />
      <SettlementHints
        driver={driver}
        outsideItemCount={datedItems.length - items.length}
        onIncludeAll={() => setPeriod(extendPeriodToItems(period, datedItems, timeZone))}
      />
      {isOwner && (
        <Button
          variant="surface"
          size="medium"
          icon={Plus}
          label={t('settlements.cashAdvance.add')}
          onPress={() => openEditor()}
        />
      )}
      {!hasItems && (
        <Text tone="muted" className="px-4 py-2 text-center">
          {t('settlements.empty')}
        </Text>
      )}
      <ItemSections driver={driver} items={items} onEditCashAdvance={isOwner ? openEditor : undefined} />
      <PastSettlements driverId={driver.id} />
      {target && (
        <CashAdvanceSheet key={target.key} driverId={driver.id} target={target} isOpen={isOpen} onClose={closeEditor} />
      )}
    </Screen>
  );
}
