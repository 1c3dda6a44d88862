import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { AssistantMessage } from '@/data/assistant/message-store';
import { UserBubble } from './bubble-frames';
import { MessageReply } from './message-reply';
import { PdfBubble } from './pdf-bubble';
import { PhotoBubble } from './photo-bubble';
import { VoiceBubble } from './voice-bubble';

function ContentBubble({ message: { content, transcript } }: { message: AssistantMessage }): ReactElement {
  switch (content.source) {
    case 'photo':
      return <PhotoBubble {...content} />;
    case 'pdf':
      return <PdfBubble {...content} />;
    case 'voice':
      return <VoiceBubble {...content} transcript={transcript} />;
    case 'text':
      return (
        <UserBubble className="px-4 py-3">
          <Text selectable tone="onAccent">
            {content.text}
          </Text>
        </UserBubble>
      );
  }
}

/** A message with its reply below it, so that a late reply stays beside what it answers. */
export const MessageRow = memo(function MessageRow({ message }: { message: AssistantMessage }): ReactElement {
  return (
    <View className="gap-3 px-5 pb-3">
      <ContentBubble message={message} />
      <MessageReply message={message} />
    </View>
  );
});
