import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { AssistantMessage } from '@/data/assistant/message-store';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { DraftItem } from '../drafts/draft-item';
import { openDraftForm } from '../navigation';
import { ReplyBubble } from './bubble-frames';
import { TypingIndicator } from './typing-indicator';
import { UnsentReply } from './unsent-reply';

function NoEntryReply({ message: { id, content } }: { message: AssistantMessage }): ReactElement {
  const { t } = useTranslation();
  const hasReceipt = content.source === 'photo' || content.source === 'pdf';
  return (
    <ReplyBubble className="max-w-[85%] self-start">
      <Text>{t(hasReceipt ? 'assistant.message.noEntryInFile' : 'assistant.message.noEntry')}</Text>
      {hasReceipt && (
        <Button
          size="medium"
          variant="inset"
          label={t('assistant.manualEntry')}
          onPress={() => openDraftForm({ messageId: id, draftIndex: 0 })}
        />
      )}
    </ReplyBubble>
  );
}

function PendingReply({ message }: { message: AssistantMessage }): ReactElement {
  const { t } = useTranslation();
  const { status, errorCode, content } = message;
  const isReachable = useSyncStatus((sync) => sync.isOnline && sync.errorCode === null);
  const isOnline = useSyncStatus((sync) => sync.isOnline);
  const isWorking = status === 'processing' ? isOnline : status === 'queued' && errorCode === null && isReachable;
  if (!isWorking) return <UnsentReply message={message} />;
  return <TypingIndicator label={t(`assistant.message.working.${content.source}`)} />;
}

export function MessageReply({ message }: { message: AssistantMessage }): ReactElement {
  const { t } = useTranslation();
  if (message.status !== 'done') return <PendingReply message={message} />;
  return (
    <>
      {message.isTranscriptSimulated && <Banner icon={Info} tone="warning" message={t('assistant.voice.simulated')} />}
      {message.drafts.length === 0 && <NoEntryReply message={message} />}
      {message.drafts.map((_, draftIndex) => (
        <DraftItem key={draftIndex} messageId={message.id} draftIndex={draftIndex} />
      ))}
    </>
  );
}
