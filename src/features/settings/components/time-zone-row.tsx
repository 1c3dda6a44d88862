import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { getDeviceTimeZone } from '@/i18n/device-time-zone';
import { BRAZILIAN_ZONES, formatTimeZoneName, listTimeZones } from '../time-zones';
import { ChoiceRow } from './settings-row';

export function TimeZoneRow(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const accountTimeZone = useAccount().user.timeZone;
  const deviceTimeZone = getDeviceTimeZone();
  const update = useMutation({
    mutationFn: (timeZone: string) => controller.updateAccount({ timeZone }),
    onError(error, timeZone): void {
      const action = { label: t('common.retry'), onPress: () => update.mutate(timeZone) };
      showSnackbar({ message: describeError(t, error), action });
    },
  });

  function describeTimeZone(timeZone: string): string | undefined {
    if (timeZone === deviceTimeZone) return t('settings.timeZone.device');
    const hours = BRAZILIAN_ZONES[timeZone]?.hoursFromBrasilia;
    if (hours === undefined) return undefined;
    if (hours === 0) return t('settings.timeZone.same');
    return t(hours > 0 ? 'settings.timeZone.ahead' : 'settings.timeZone.behind', { hours: Math.abs(hours) });
  }

  return (
    <ChoiceRow
      icon={Clock}
      title={t('settings.timeZone.title')}
      options={listTimeZones(accountTimeZone, deviceTimeZone).map((value) => ({
        value,
        label: formatTimeZoneName(value),
        description: describeTimeZone(value),
      }))}
      value={update.isPending ? update.variables : accountTimeZone}
      onSelect={(timeZone) => update.mutate(timeZone)}
    />
  );
}
