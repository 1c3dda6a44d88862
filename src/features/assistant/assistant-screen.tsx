import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useTopInset } from '@/components/ui/use-screen-insets';
import { useDates } from '@/components/use-dates';
import type { AssistantMessage } from '@/data/assistant/message-store';
import { useMessages } from '@/data/assistant/use-messages';
import { getDayKey } from '@/domain/time-zone';
import { AssistantHeader } from './components/assistant-header';
import { Composer, type ComposerHandle } from './components/composer';
import { MessageRow } from './components/message-row';
import { WelcomeCard } from './components/welcome-card';

disableMaintenanceNotice();

/** Without `message`, the welcome. */
type ChatItem = IMessage & { message?: AssistantMessage };

const CHAT_USER = { _id: 'user' };
const WELCOME_ITEM: ChatItem = { _id: 'welcome', text: '', createdAt: 0, user: CHAT_USER };
const LIST_PROPS = {
  initialNumToRender: 4,
  windowSize: 7,
  showsVerticalScrollIndicator: false,
  contentContainerStyle: {},
};

function createChatItem(message: AssistantMessage): ChatItem {
  return { _id: message.id, text: '', createdAt: Date.parse(message.sentAt), user: CHAT_USER, message };
}

function DayLabel({ createdAt }: { createdAt: Date | number }): ReactElement {
  const { timeZone, formatRelativeDay } = useDates();
  return (
    <Text variant="secondary" tone="muted" className="pt-1 pb-3 text-center font-medium">
      {formatRelativeDay(getDayKey(new Date(createdAt).toISOString(), timeZone))}
    </Text>
  );
}

export function AssistantScreen(): ReactElement {
  const messages = useMessages();
  const topInset = useTopInset();
  const windowInsets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const composerRef = useRef<ComposerHandle>(null);
  const listRef = useRef<FlatList<ChatItem>>(null!);
  const items = useMemo(() => messages.map(createChatItem).reverse(), [messages]);
  const latestMessageId = messages.at(-1)?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestMessageId]);

  /** GiftedChat has its own SafeAreaProvider, whose insets are 0, but a sheet opened from the chat spans the window. */
  function provideWindowInsets(content: ReactElement): ReactElement {
    return <SafeAreaInsetsContext value={windowInsets}>{content}</SafeAreaInsetsContext>;
  }

  function renderItem({ message }: ChatItem): ReactElement {
    if (message) return <MessageRow message={message} />;
    return <WelcomeCard onSelectExample={(text) => composerRef.current?.fillText(text)} />;
  }

  return (
    <Screen isScrollable={false}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        <AssistantHeader />
      </View>
      <GiftedChat<ChatItem>
        messages={items.length > 0 ? items : [WELCOME_ITEM]}
        user={CHAT_USER}
        messagesContainerRef={listRef}
        listProps={LIST_PROPS}
        isAlignedTop={items.length === 0}
        isDayAnimationEnabled={false}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: topInset + headerHeight }}
        renderMessage={({ currentMessage }) => provideWindowInsets(renderItem(currentMessage))}
        renderDay={({ createdAt }) => <DayLabel createdAt={createdAt} />}
        renderTypingIndicator={() => null}
        renderInputToolbar={() => provideWindowInsets(<Composer ref={composerRef} />)}
      />
    </Screen>
  );
}
