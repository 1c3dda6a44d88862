import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

export interface FieldMessages {
  error?: string;
  /** Draws attention without blocking the form. */
  warning?: string;
  hint?: string;
}

/** Shows the most urgent of a field's messages. */
export function FieldMessage({
  error,
  warning,
  hint,
  className,
}: FieldMessages & { className?: string }): ReactElement | null {
  // Text ignores aria-live on a phone, and iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const message = error ?? warning ?? hint;
  if (!message) return null;
  const noticeTone = warning ? 'warning' : 'muted';
  return (
    <Text
      variant="secondary"
      tone={error ? 'negative' : noticeTone}
      role={error ? 'alert' : undefined}
      className={className}
    >
      {message}
    </Text>
  );
}
