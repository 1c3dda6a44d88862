import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useShareText } from '@/components/use-share-text';
import type { Driver } from '@/domain/records';
import { formatSettlementText, type SettlementContent } from '../settlement-text';
import { useLineContext } from '../use-line-context';

interface ShareButtonProps {
  driver: Driver;
  settlement: SettlementContent;
  /** The screen's main action, rather than an icon in its header. */
  isMainAction?: boolean;
}

export function ShareButton({ driver, settlement, isMainAction = false }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const context = useLineContext(driver);
  const shareText = useShareText();
  const Control = isMainAction ? Button : IconButton;
  return (
    <Control
      icon={Share}
      label={t('common.share')}
      onPress={() => shareText(formatSettlementText(settlement, context))}
    />
  );
}
