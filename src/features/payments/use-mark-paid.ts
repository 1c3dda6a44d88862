import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/use-command';
import { markTripPaid } from '@/data/commands/payment-commands';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores the second half of a double tap: a paid row leaves the list, so that tap would pay the next trip. */
export function useMarkPaid(): (tripId: string) => void {
  const { t } = useTranslation();
  const { runUndoableCommand } = useCommand();
  const lastPressMsRef = useRef(0);
  return (tripId) => {
    if (Math.abs(Date.now() - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = Date.now();
    runUndoableCommand(t('payments.markedPaid'), (session) => markTripPaid(session, tripId));
  };
}
