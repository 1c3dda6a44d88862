import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MessageContent } from '@/data/assistant/message-store';
import { sendMessage } from '@/data/assistant/send-message';
import { useUserSession } from '@/data/hooks/use-session';
import { keepFile } from '@/data/media/media-files';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import { describeError } from '../describe-error';
import { capturePhoto } from '../media/capture-photo';
import { useLocationReader } from '../places/use-current-location';
import { showSnackbar } from '../ui/snackbar';
import type { VoiceNote } from './voice-recorder';

/** Each resolves to whether a message was queued: false when the user cancelled, or after `onError`. */
interface MessageSender {
  sendText(text: string): Promise<boolean>;
  sendPhoto(): Promise<boolean>;
  sendPdf(): Promise<boolean>;
  sendVoice(note: VoiceNote): Promise<boolean>;
}

export function showNotice(message: string): void {
  showSnackbar({ message });
}

export function useSendMessage(onError: (message: string) => void): MessageSender {
  const { t } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const session = useUserSession();
  const readLocation = useLocationReader();

  async function sendContent(createContent: () => Promise<MessageContent | null>): Promise<boolean> {
    try {
      const content = await createContent();
      if (content) sendMessage(session, content, { language, readLocation });
      return content !== null;
    } catch (error) {
      services.haptics.playFeedback('error');
      onError(describeError(t, error));
      return false;
    }
  }

  return {
    sendText: (text) => sendContent(async () => ({ source: 'text', text })),
    sendPhoto: () =>
      sendContent(async () => {
        const photo = await capturePhoto('receipt');
        return photo && { source: 'photo', fileId: await keepFile(session, photo) };
      }),
    sendPdf: () =>
      sendContent(async () => {
        const pdf = await services.mediaPicker.pickPdf();
        return pdf && { source: 'pdf', fileId: await keepFile(session, pdf), fileName: pdf.name };
      }),
    sendVoice: ({ file, levels }) =>
      sendContent(async () => {
        return { source: 'voice', fileId: await keepFile(session, file), durationMs: file.durationMs, levels };
      }),
  };
}

/** Opens the camera, queues the photo and opens the Assistant. */
export function useSendReceiptPhoto(): () => Promise<void> {
  const { sendPhoto } = useSendMessage(showNotice);
  return async () => {
    if (await sendPhoto()) router.navigate('/assistant');
  };
}
