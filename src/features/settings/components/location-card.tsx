import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PermissionNotice } from '@/components/permission-notice';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useCommand } from '@/components/use-command';
import { usePermission } from '@/components/use-permission';
import { useUserPreferences } from '@/data/hooks/use-preferences';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { requestTrackingPermission } from '@/data/tracking/location-access';
import type { PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services';

function TrackingPermission(): ReactElement | null {
  const { t } = useTranslation();
  const session = useUserSession();
  const services = useServices();
  const checkedStatus = usePermission('backgroundLocation').status;
  const [requestedStatus, setRequestedStatus] = useState<PermissionStatus | null>(null);
  // A grant in the system settings overrides an earlier refusal at the prompt.
  const status = checkedStatus === 'granted' ? checkedStatus : (requestedStatus ?? checkedStatus);

  if (status === null) return null;
  if (status === 'granted') {
    return (
      <View className="flex-row items-center gap-2 py-3">
        <Icon icon={CircleCheck} color="positive" size={18} />
        <Text variant="secondary" tone="positive" className="flex-1 font-medium">
          {t('settings.location.granted')}
        </Text>
      </View>
    );
  }
  return (
    <View className="py-3">
      <PermissionNotice
        icon={MapPinOff}
        title={t('settings.location.permissionTitle')}
        message={t('settings.location.permissionMessage')}
        status={status}
        onRequest={async () => setRequestedStatus(await requestTrackingPermission(session, services))}
      />
    </View>
  );
}

export function LocationCard(): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { role } = useAccount().user;
  const { isLocationSharingEnabled, setPreferences } = useUserPreferences();
  return (
    <ListCard>
      <SwitchRow
        label={t('settings.location.title')}
        description={t(`settings.location.${isLocationSharingEnabled ? role : 'off'}`)}
        value={isLocationSharingEnabled}
        onChange={(value) => runCommand(() => setPreferences({ isLocationSharingEnabled: value }))}
      />
      {isLocationSharingEnabled && <TrackingPermission />}
    </ListCard>
  );
}
