import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';

export function NoReportTrips(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Flag}
      title={t('reports.noTrips.title')}
      message={t('reports.noTrips.message')}
      action={{ label: t('reports.noTrips.action'), onPress: () => router.navigate('/trips') }}
    />
  );
}
