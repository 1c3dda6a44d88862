import { useTranslation } from 'react-i18next';
import { useUnsentMessageCount } from '@/data/assistant/use-messages';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { useUnsentReceiptCount } from '@/data/media/use-media';

interface UnsentItems {
  totalCount: number;
  /** "Falta enviar: 2 alterações, 1 recibo."; null when everything was sent. */
  summary: string | null;
}

/** What exists only on this phone. */
export function useUnsentItems(): UnsentItems {
  const { t } = useTranslation();
  const groups = [
    { name: 'changes', count: useSyncStatus(({ pendingCount }) => pendingCount) },
    { name: 'receipts', count: useUnsentReceiptCount() },
    { name: 'messages', count: useUnsentMessageCount() },
  ] as const;
  const items = groups
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`settings.unsent.${name}`, { count }));
  return {
    totalCount: groups.reduce((sum, { count }) => sum + count, 0),
    summary: items.length > 0 ? t('settings.unsent.summary', { items: items.join(', ') }) : null,
  };
}
