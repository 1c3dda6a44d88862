import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiErrorCode } from '@/api/api-error';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCommand } from '@/components/use-command';
import { deleteMessage } from '@/data/assistant/clean-up-messages';
import type { AssistantMessage } from '@/data/assistant/message-store';
import { retryMessage } from '@/data/assistant/send-message';
import { openDraftForm, openMessagePlan } from '../navigation';
import { ReplyBubble } from './bubble-frames';

/** The same file would fail again, so these offer no Retry. */
const UNREADABLE_ERROR_CODES: (ApiErrorCode | null)[] = [
  'payload_too_large',
  'unsupported_media',
  'empty_file',
  'damaged_file',
  'password_protected_pdf',
  'too_many_pages',
  'image_too_large',
  'no_text_found',
  'no_speech_found',
];

/** Says why a message has no reply yet, and what the user can do meanwhile. */
export function UnsentReply({ message }: { message: AssistantMessage }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { id: messageId, status, errorCode, content } = message;
  const isFailed = status === 'failed';
  const isOverQuota = errorCode === 'plan_limit';
  const isUnreadable = UNREADABLE_ERROR_CODES.includes(errorCode);
  const hasReceipt = content.source === 'photo' || content.source === 'pdf';

  function getReason(): string {
    if (isFailed) return t(`errors.${errorCode ?? 'internal_error'}`, t('errors.internal_error'));
    return t(errorCode === 'queue_full' ? 'assistant.message.queueFull' : 'assistant.message.willProcess');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.message.deleteTitle'),
      message: t('assistant.message.deleteMessage'),
      confirmLabel: t('assistant.message.delete'),
      isDestructive: true,
    });
    if (isConfirmed) runCommand((session) => deleteMessage(session, message));
  }

  return (
    <ReplyBubble className="mr-6 pt-4 pb-4">
      <View className="flex-row gap-2.5">
        {isFailed && !isOverQuota ? (
          <Icon icon={CircleAlert} color="negative" size={20} />
        ) : (
          <Icon icon={isOverQuota ? Lock : Clock} color="warning" size={20} />
        )}
        <View className="flex-1 gap-1">
          <Text className="font-medium">{getReason()}</Text>
          {(isOverQuota || (isUnreadable && hasReceipt)) && (
            <Text variant="secondary" tone="muted">
              {t(isOverQuota ? 'assistant.message.planLimit' : 'assistant.message.fileKept')}
            </Text>
          )}
        </View>
      </View>
      <View className="gap-2">
        {isOverQuota && <Button size="medium" label={t('assistant.quota.action')} onPress={openMessagePlan} />}
        {isFailed && !isOverQuota && !isUnreadable && (
          <Button
            size="medium"
            label={t('common.retry')}
            onPress={() => runCommand((session) => retryMessage(session, message))}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            size="medium"
            variant={isUnreadable ? 'primary' : 'inset'}
            className="flex-1"
            label={t('assistant.manualEntry')}
            onPress={() => openDraftForm({ messageId, draftIndex: 0 })}
          />
          <IconButton
            variant="inset"
            icon={Trash}
            label={t('assistant.message.delete')}
            onPress={() => void confirmDeletion()}
          />
        </View>
      </View>
    </ReplyBubble>
  );
}
