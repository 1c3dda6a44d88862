import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripStatus } from '@/domain/records';
import { Badge, type TintTone } from './ui/badge';

const STATUS_TONES: Record<TripStatus, TintTone> = {
  planned: 'muted',
  active: 'accent',
  finished: 'positive',
  cancelled: 'negative',
};

export function TripStatusBadge({ status }: { status: TripStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.tripStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
