import { useFocusEffect } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type Ref, useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { LIMITS } from '@/api/generated/limits';
import { HOLD_BUTTON_PROPS, HoldToRecord } from '@/components/assistant/hold-to-record';
import { RecordingMeter } from '@/components/assistant/recording-meter';
import { useSendMessage } from '@/components/assistant/use-send-message';
import { useVoiceRecorder } from '@/components/assistant/use-voice-recorder';
import { useLocationReader } from '@/components/places/use-current-location';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { MessageField } from './message-field';
import { useNotice } from './use-notice';
import { stopPlayback } from './use-playback';

/** Send turns into the microphone, which the second tap of a double tap must not start. */
const DOUBLE_TAP_MS = 400;

export interface ComposerHandle {
  fillText(text: string): void;
}

export function Composer({ ref }: { ref: Ref<ComposerHandle> }): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const sentAtMsRef = useRef(0);
  const isSendingRef = useRef(false);
  const [text, setText] = useState('');
  const { notice, showNotice } = useNotice();
  const { sendText, sendPhoto, sendPdf, sendVoice } = useSendMessage(showNotice);
  const { recorder, mode, permissionSheet } = useVoiceRecorder({ onRecorded: sendVoice, onNotice: showNotice });
  const readLocation = useLocationReader();
  const trimmedText = text.trim();

  useImperativeHandle(ref, () => ({
    fillText(exampleText) {
      setText(exampleText);
      inputRef.current?.focus();
    },
  }));

  useEffect(() => {
    if (mode) stopPlayback();
  }, [mode]);

  // A second tap can come before the field is drawn empty.
  useEffect(() => {
    isSendingRef.current = false;
  }, [text]);

  useFocusEffect(
    useCallback(
      () => () => {
        stopPlayback();
        void recorder.finish();
      },
      [recorder],
    ),
  );

  async function submitText(): Promise<void> {
    if (trimmedText === '' || isSendingRef.current) return;
    const max = LIMITS.maxMessageLength;
    if (trimmedText.length > max) return showNotice(t('assistant.composer.tooLong', { max }));
    isSendingRef.current = true;
    if (!(await sendText(trimmedText))) {
      isSendingRef.current = false;
      return;
    }
    sentAtMsRef.current = Date.now();
    setText('');
    // The draft card needs the keyboard's room.
    Keyboard.dismiss();
  }

  function toggleRecording(): void {
    if (mode) {
      sentAtMsRef.current = Date.now();
      void recorder.finish();
    } else if (Math.abs(Date.now() - sentAtMsRef.current) > DOUBLE_TAP_MS) {
      recorder.start('tap');
    }
  }

  return (
    <View className="gap-2 px-4 pt-1 pb-3">
      {notice !== null && !mode && <Banner icon={Info} tone="accent" message={notice} />}
      <View className="flex-row items-end gap-2">
        {mode ? (
          <View className="min-h-14 flex-1 flex-row items-center rounded-sheet bg-card py-1 pr-5 pl-1">
            {mode === 'tap' ? (
              <IconButton
                variant="plain"
                color="negative"
                icon={Trash}
                label={t('assistant.voice.cancel')}
                onPress={() => void recorder.cancel()}
              />
            ) : (
              <View className="w-4" />
            )}
            <RecordingMeter recorder={recorder} />
          </View>
        ) : (
          <MessageField
            inputRef={inputRef}
            text={text}
            onChangeText={setText}
            // Gets a fix while the user types, so that Send finds a recent position.
            onFocus={() => void readLocation()}
            onSubmit={() => void submitText()}
            onPickPdf={() => void sendPdf()}
            onTakePhoto={() => void sendPhoto()}
          />
        )}
        {trimmedText !== '' && !mode ? (
          <IconButton
            variant="primary"
            size="large"
            icon={ArrowUp}
            label={t('assistant.composer.send')}
            onPress={() => void submitText()}
          />
        ) : (
          <HoldToRecord recorder={recorder} testId="record-message">
            <IconButton
              {...HOLD_BUTTON_PROPS}
              variant="primary"
              size="large"
              icon={mode === 'tap' ? ArrowUp : Mic}
              label={t(mode ? 'assistant.voice.send' : 'assistant.voice.record')}
              accessibilityHint={mode ? undefined : t('assistant.voice.recordHint')}
              onPress={toggleRecording}
            />
          </HoldToRecord>
        )}
      </View>
      {permissionSheet}
    </View>
  );
}
