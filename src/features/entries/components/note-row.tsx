import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldError, useFieldContext } from '@/components/form/form-context';
import { BareInput } from '@/components/ui/bare-input';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The text takes the whole row and grows with its lines, so the label moves above it. */
export function NoteRow(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const error = getFieldError(field);
  const isEmpty = field.state.value === '';
  return (
    <View className="flex-row items-center gap-3">
      <Icon icon={PencilLine} color={error ? 'negative' : 'muted'} size={20} />
      <View className="flex-1">
        {!isEmpty && (
          <Text aria-hidden variant="caption" tone="muted" className="-mb-3 pt-2.5">
            {t('entries.note')}
          </Text>
        )}
        <BareInput
          multiline
          aria-label={t('entries.note')}
          placeholder={t('entries.note')}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={field.state.value}
          onChangeText={field.handleChange}
          className="field-sizing-content min-h-12 resize-none py-3.5"
        />
        <FieldMessage error={error} className="pb-2" />
      </View>
      {isEmpty && (
        <Text aria-hidden tone="muted">
          {t('common.optional')}
        </Text>
      )}
    </View>
  );
}
