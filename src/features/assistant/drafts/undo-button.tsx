import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useCommand } from '@/components/use-command';
import { DRAFT_UNDO_DURATION_MS } from '@/data/assistant/clean-up-messages';
import { reopenDraft } from '@/data/assistant/draft-commands';
import type { DraftKey } from '@/data/assistant/read-draft';
import { useUserSession } from '@/data/hooks/use-session';

/** Shows for `DRAFT_UNDO_DURATION_MS` after `closedAtMs`. */
export function UndoButton({
  draftKey,
  closedAtMs,
}: {
  draftKey: DraftKey;
  closedAtMs: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useUserSession();
  const { runCommand } = useCommand();
  const [checkedAtMs, setCheckedAtMs] = useState(clock.getDeviceTimeMs);
  const isOffered = closedAtMs !== null && Math.abs(checkedAtMs - closedAtMs) < DRAFT_UNDO_DURATION_MS;

  useEffect(() => {
    if (!isOffered) return;
    const expiresAtMs = closedAtMs + DRAFT_UNDO_DURATION_MS;
    const timer = setTimeout(() => setCheckedAtMs(expiresAtMs), expiresAtMs - clock.getDeviceTimeMs());
    return () => clearTimeout(timer);
  }, [isOffered, closedAtMs, clock]);

  if (!isOffered) return null;
  return (
    <Button
      variant="plain"
      size="medium"
      icon={Undo}
      label={t('common.undo')}
      className="-mt-1 -mb-2.5"
      onPress={() => runCommand((session) => reopenDraft(session, draftKey))}
    />
  );
}
