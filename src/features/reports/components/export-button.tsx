import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { requestConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/icon-button';
import { showSnackbar } from '@/components/ui/snackbar';
import { useCategoryName } from '@/components/use-category-name';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import type { Period } from '@/domain/periods';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import { useThemeColor } from '@/theme/use-theme-colors';
import { createReportFile } from '../report-file';

export function ExportButton({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useUserSession();
  const { sharing } = useServices();
  const { pro } = useAccount().entitlement;
  const getCategoryName = useCategoryName();
  const spinnerColor = useThemeColor('accent');
  const [isExporting, setIsExporting] = useState(false);

  async function offerPlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reports.locked.export.title'),
      message: t('reports.locked.export.message'),
      confirmLabel: t('common.locked.action'),
    });
    if (isConfirmed) router.push('/plan');
  }

  async function exportEntries(): Promise<void> {
    if (session.records.listEntries(period).length === 0) return showSnackbar({ message: t('reports.export.empty') });
    setIsExporting(true);
    try {
      // A long period blocks the JavaScript thread, so the spinner is mounted first.
      await new Promise(requestAnimationFrame);
      await sharing.shareFile(createReportFile(session, period, { t, language, getCategoryName }));
    } catch {
      showSnackbar({ message: t('reports.export.failed') });
    } finally {
      setIsExporting(false);
    }
  }

  return isExporting ? (
    <View className="size-12 items-center justify-center rounded-full bg-card">
      <ActivityIndicator aria-label={t('common.loading')} color={spinnerColor} />
    </View>
  ) : (
    <IconButton icon={Share} label={t('reports.export.action')} onPress={pro ? exportEntries : offerPlan} />
  );
}
