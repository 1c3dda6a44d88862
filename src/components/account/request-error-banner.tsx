import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasApiErrorCode } from '@/api/api-error';
import { describeError } from '../describe-error';
import { Banner } from '../ui/banner';

interface RequestErrorBannerProps {
  error: Error | null;
  /** Replaces the error's general description. */
  message?: string;
  onRetry: () => void;
}

/** Why a call failed, with Retry when the same request may succeed later. */
export function RequestErrorBanner({ error, message, onRetry }: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const text = message ?? describeError(t, error);
  return hasApiErrorCode(error, 'offline', 'timeout', 'service_unavailable', 'internal_error') ? (
    <Banner icon={WifiOff} tone="warning" message={text} action={{ label: t('common.retry'), onPress: onRetry }} />
  ) : (
    <Banner icon={CircleAlert} tone="negative" message={text} />
  );
}
