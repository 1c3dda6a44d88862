import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '@/components/describe-error';
import { usePdfViewer } from '@/components/media/use-pdf-viewer';
import { viewPhoto } from '@/components/media/view-photo';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text, type Tone } from '@/components/ui/text';
import { useCommand } from '@/components/use-command';
import { type Receipt, retryReceipt } from '@/data/media/receipts';
import { useFileUri } from '@/data/media/use-media';
import type { TemporaryFile } from '@/services/file-storage';
import { useThemeColor } from '@/theme/use-theme-colors';

const STATE_TONES = { pending: 'warning', uploaded: 'muted', failed: 'negative' } as const;

interface RowProps {
  isPdf: boolean;
  /** undefined while the file downloads, or after that failed. */
  uri: string | undefined;
  isLoading?: boolean;
  status: string;
  tone: Tone;
  onRemove?: () => void;
}

function Thumbnail({ isPdf, uri, isLoading }: Pick<RowProps, 'isPdf' | 'uri' | 'isLoading'>): ReactElement {
  const spinnerColor = useThemeColor('muted');
  function renderContent(): ReactElement {
    if (isLoading) return <ActivityIndicator color={spinnerColor} />;
    if (isPdf) return <Icon icon={FileText} color="accent" size={24} />;
    // The file is already on the phone, and a copy in expo-image's cache would outlive its deletion.
    return uri ? (
      <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
    ) : (
      <Icon icon={ImageOff} color="muted" />
    );
  }
  return (
    <View aria-hidden className="size-14 items-center justify-center overflow-hidden rounded-tile bg-inset">
      {renderContent()}
    </View>
  );
}

function Row({ isPdf, uri, isLoading, status, tone, onRemove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const viewPdf = usePdfViewer();
  const title = t(isPdf ? 'entries.receipts.pdf' : 'entries.receipts.photo');

  function openFile(): void {
    if (uri === undefined) return;
    if (isPdf) viewPdf(uri);
    else viewPhoto(uri);
  }

  return (
    <View className="-mr-2 flex-row items-center">
      <PressableScale
        disabled={uri === undefined}
        aria-label={`${title}: ${status}`}
        className="flex-1 flex-row items-center gap-3 py-2.5"
        onPress={openFile}
      >
        <Thumbnail isPdf={isPdf} uri={uri} isLoading={isLoading} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="secondary" tone={tone}>
            {status}
          </Text>
        </View>
      </PressableScale>
      {onRemove && (
        <IconButton variant="plain" color="muted" icon={X} label={t('entries.receipts.remove')} onPress={onRemove} />
      )}
    </View>
  );
}

/** A file that was picked in this form and is attached at Save. */
export function PickedFileRow({ file, onRemove }: { file: TemporaryFile; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      isPdf={file.mime === 'application/pdf'}
      uri={file.uri}
      status={t('entries.receipts.unsaved')}
      tone="muted"
      onRemove={onRemove}
    />
  );
}

interface ReceiptRowProps {
  receipt: Receipt;
  /** The file is on the phone, and is attached at Save. */
  isUnsaved?: boolean;
  onRemove?: () => void;
}

export function ReceiptRow({ receipt, isUnsaved = false, onRemove }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { data: uri, error, isFetching, refetch } = useFileUri(receipt.source);
  const { id, mime, uploadState, errorCode } = receipt;
  const rowProps = { isPdf: mime === 'application/pdf', uri, isLoading: isFetching && !uri, onRemove };

  if (isUnsaved) return <Row {...rowProps} status={t('entries.receipts.unsaved')} tone="muted" />;

  const uploadFailure = errorCode && {
    message: t(`errors.${errorCode}`, t('errors.internal_error')),
    retry: () => runCommand((session) => retryReceipt(session, id)),
  };
  const failure = uploadFailure ?? (error && { message: describeError(t, error), retry: () => void refetch() });
  return (
    <View className={failure ? 'pb-3' : undefined}>
      <Row {...rowProps} status={t(`entries.receipts.${uploadState}`)} tone={STATE_TONES[uploadState]} />
      {failure && (
        <View className="gap-2">
          <Text variant="secondary" tone={uploadFailure ? 'negative' : 'warning'}>
            {failure.message}
          </Text>
          <Button variant="tinted" size="medium" label={t('common.retry')} onPress={failure.retry} />
        </View>
      )}
    </View>
  );
}
