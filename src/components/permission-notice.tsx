import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services';
import { Button } from './ui/button';
import { IconTile } from './ui/icon-tile';
import { Text } from './ui/text';

interface PermissionNoticeProps {
  icon: LucideIcon;
  title: string;
  /** What the permission is for. */
  message: string;
  /** `blocked` offers the system settings in place of Allow. */
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

/** Has no surface of its own: put it in a Card or a Sheet. `usePermission` gives `status` and `onRequest`. */
export function PermissionNotice({ icon, title, message, status, onRequest }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isBlocked = status === 'blocked';
  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        <IconTile icon={icon} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="secondary" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      <Button
        variant="tinted"
        size="medium"
        label={t(isBlocked ? 'common.permission.openSettings' : 'common.permission.allow')}
        onPress={isBlocked ? () => void permissions.openSettings() : onRequest}
      />
    </View>
  );
}
