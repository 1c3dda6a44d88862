import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewedPhotoStore } from '@/components/media/view-photo';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { DarkScreen } from './components/dark-screen';
import { ZoomablePhoto } from './components/zoomable-photo';

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { uri } = useViewedPhotoStore();
  const title = t('media.viewer.title');
  if (uri === null) return <MissingRecordScreen title={title} />;

  return (
    <DarkScreen
      header={<StackHeader title={title} />}
      footer={
        <Text variant="secondary" tone="muted" className="text-center">
          {t('media.viewer.hint')}
        </Text>
      }
    >
      <ZoomablePhoto key={uri} uri={uri} label={t('media.receipt.title')} />
    </DarkScreen>
  );
}
