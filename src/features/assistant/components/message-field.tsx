import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { BareInput } from '@/components/ui/bare-input';
import { IconButton } from '@/components/ui/icon-button';

/** In dp at the default font size. */
const MIN_LONG_PLACEHOLDER_WIDTH = 375;

interface MessageFieldProps {
  inputRef: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onPickPdf: () => void;
  onTakePhoto: () => void;
}

/** The file buttons give their room to the text while there is any. */
export function MessageField({ inputRef, text, onChangeText, ...actions }: MessageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_LONG_PLACEHOLDER_WIDTH;
  return (
    <View className="min-h-14 flex-1 flex-row items-center rounded-sheet bg-card pr-1">
      <BareInput
        ref={inputRef}
        aria-label={t('assistant.composer.label')}
        placeholder={t(isWide ? 'assistant.composer.placeholder' : 'assistant.composer.shortPlaceholder')}
        value={text}
        returnKeyType="send"
        className={text === '' ? 'min-h-14 flex-1 pl-5' : 'min-h-14 flex-1 pr-4 pl-5'}
        onChangeText={onChangeText}
        onFocus={actions.onFocus}
        onSubmitEditing={actions.onSubmit}
      />
      {text === '' && (
        <>
          <IconButton variant="plain" icon={FileText} label={t('assistant.composer.pdf')} onPress={actions.onPickPdf} />
          <IconButton
            variant="plain"
            icon={Camera}
            label={t('assistant.composer.photo')}
            onPress={actions.onTakePhoto}
          />
        </>
      )}
    </View>
  );
}
