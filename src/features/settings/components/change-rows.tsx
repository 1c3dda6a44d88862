import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Container from 'lucide-react-native/icons/container';
import Handshake from 'lucide-react-native/icons/handshake';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRejectionReason } from '@/components/rejection-reasons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCommand } from '@/components/use-command';
import { discardChange } from '@/data/commands/rejected-changes';
import type { PendingChange } from '@/data/records/outbox';
import type { RecordType } from '@/domain/records';
import { useChangeDescription } from '../use-change-description';

const RECORD_ICONS: Record<RecordType, LucideIcon> = {
  truck: Truck,
  trailer: Container,
  client: Building,
  driver: User,
  category: Tag,
  trip: Route,
  entry: Receipt,
  attachment: Paperclip,
  payment: Banknote,
  cashAdvance: Banknote,
  settlement: Handshake,
};

export function ChangeRow({ change }: { change: PendingChange }): ReactElement {
  const { title, subtitle } = useChangeDescription(change);
  const leading = <IconTile icon={RECORD_ICONS[change.type]} color={change.rejection ? 'negative' : 'warning'} />;
  return <ListRow title={title} subtitle={subtitle} leading={leading} />;
}

export function RejectedChangeCard({ change }: { change: PendingChange }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { title, action, editPath } = useChangeDescription(change);
  const reason = getRejectionReason({ type: change.type, ...change.rejection });
  const fix =
    reason === 'planLimit'
      ? { label: t('common.rejectedChanges.openPlan'), path: '/plan' }
      : editPath !== null && { label: t('common.edit'), path: editPath };

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.sync.discard.title', { name: title }),
      message: t(`settings.sync.discard.${action}`),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) runCommand((session) => discardChange(session, change));
  }

  return (
    <Card className="mb-3 px-4 pt-1 pb-4">
      <ChangeRow change={change} />
      <Text>{t(`common.rejections.${reason}`)}</Text>
      <View className="flex-row gap-2 pt-3">
        {fix && (
          <Button
            variant="tinted"
            size="medium"
            className="flex-1"
            label={fix.label}
            onPress={() => router.push(fix.path)}
          />
        )}
        <Button variant="inset" size="medium" className="flex-1" label={t('common.discard')} onPress={confirmDiscard} />
      </View>
    </Card>
  );
}
