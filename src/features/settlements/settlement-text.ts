import { formatDayRange } from '@/domain/date-format';
import { formatMoney } from '@/domain/money';
import type { Settlement } from '@/domain/records';
import {
  getSignedItemCents,
  SETTLEMENT_ITEM_TYPES,
  type SettlementItem,
  sumSettlementItems,
} from '@/domain/settlements';
import { describeItem, type LineContext } from './settlement-lines';

export type SettlementContent = Pick<Settlement, 'startDate' | 'endDate' | 'status' | 'items'>;

function formatSection(type: SettlementItem['type'], allItems: SettlementItem[], context: LineContext): string[] {
  const { t, language } = context;
  const items = allItems.filter((item) => item.type === type);
  if (items.length === 0) return [];
  const lines = items.map((item) => {
    const { title, detail, formula } = describeItem(item, context);
    return [`• ${title}: ${formatMoney(getSignedItemCents(item), language)}`, detail, formula]
      .filter(Boolean)
      .join('\n  ');
  });
  const total = formatMoney(sumSettlementItems(items).dueCents, language);
  return [[`*${t(`settlements.sections.${type}`)}: ${total}*`, ...lines].join('\n')];
}

/** WhatsApp shows the text between asterisks in bold. */
export function formatSettlementText(
  { startDate, endDate, status, items }: SettlementContent,
  context: LineContext,
): string {
  const { t, language, driver } = context;
  const { dueCents } = sumSettlementItems(items);
  // Without a day of the same year to compare with, the range states its year.
  const days = formatDayRange(startDate, endDate, language, '');
  const totalLabel = t(dueCents < 0 ? 'settlements.owedBy.owner' : 'settlements.dueTo.owner');
  return [
    `*${t('settlements.text.title', { name: driver.name })}*\n${days} · ${t(`settlements.status.${status}`)}`,
    ...SETTLEMENT_ITEM_TYPES.flatMap((type) => formatSection(type, items, context)),
    `*${totalLabel}: ${formatMoney(Math.abs(dueCents), language)}*`,
  ].join('\n\n');
}
