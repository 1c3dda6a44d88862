import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasApiErrorCode } from '@/api/api-error';
import { describeError } from '@/components/describe-error';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useAccount } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { LicenceFields } from './driver-values';
import { useLicenceScan } from './use-licence-scan';

const FIELD_LABEL_KEYS = [
  ['name', 'registry.name'],
  ['licenceNumber', 'registry.licence.number'],
  ['licenceCategory', 'registry.licence.category'],
  ['licenceExpiry', 'registry.licence.expiry'],
] as const;

/** Reading the same photo again would give the same answer. */
const PHOTO_ERROR_CODES = [
  'no_text_found',
  'damaged_file',
  'empty_file',
  'image_too_large',
  'payload_too_large',
  'unsupported_media',
] as const;

function ReviewBanner({ fields }: { fields: LicenceFields }): ReactElement {
  const { t } = useTranslation();
  const unreadLabels = FIELD_LABEL_KEYS.filter(([name]) => fields[name] === null).map(([, key]) => t(key));
  if (unreadLabels.length === 0)
    return <Banner icon={CircleCheck} tone="positive" message={t('registry.scan.review')} />;
  const message = t('registry.scan.reviewPartial', { fields: unreadLabels.join(', ') });
  return <Banner icon={CircleAlert} tone="warning" message={message} />;
}

export function LicenceScanCard({ onRead }: { onRead: (fields: LicenceFields) => void }): ReactElement {
  const { t } = useTranslation();
  const { pro } = useAccount().entitlement;
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { isReading, error, fields, scanLicence, retryReading } = useLicenceScan(onRead);
  const isOffline = pro && !isOnline;
  const canRetry = !hasApiErrorCode(error, ...PHOTO_ERROR_CODES);

  return (
    <>
      <Card className="px-4 pt-1 pb-4">
        <ListRow
          leading={<IconTile icon={IdCard} />}
          title={t('registry.scan.title')}
          subtitle={t(pro ? 'registry.scan.message' : 'registry.scan.locked')}
        />
        <Button
          variant="tinted"
          size="medium"
          icon={pro ? ScanLine : Lock}
          label={t(isReading ? 'registry.scan.reading' : 'registry.scan.action')}
          isLoading={isReading}
          disabled={isOffline}
          onPress={() => (pro ? void scanLicence() : router.push('/plan'))}
        />
      </Card>
      {isOffline && !fields && <Banner icon={WifiOff} tone="warning" message={t('registry.scan.offline')} />}
      {error && !isOffline && (
        <Banner
          icon={CircleAlert}
          tone="negative"
          message={describeError(t, error)}
          action={canRetry ? { label: t('common.retry'), onPress: retryReading } : undefined}
        />
      )}
      {fields && <ReviewBanner fields={fields} />}
    </>
  );
}
