import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const NOTICE_DURATION_MS = 5_000;

/** A passing message for the composer to show above itself, where the snackbar would cover it. */
export function useNotice(): { notice: string | null; showNotice(message: string): void } {
  const [notice, setNotice] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { notice: notice?.message ?? null, showNotice: (message) => setNotice({ message }) };
}
