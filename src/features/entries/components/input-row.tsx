import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { getFieldError, useFieldContext } from '@/components/form/form-context';
import { BareInput, type BareInputProps } from '@/components/ui/bare-input';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface InputRowProps extends BareInputProps {
  icon: LucideIcon;
  label: string;
  /** Follows the text, once there is some. */
  suffix?: string;
}

/** A DetailRow whose value is an optional text field. */
export function InputRow({ icon, label, suffix, ...inputProps }: InputRowProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const error = getFieldError(field);
  return (
    <View>
      <View className="min-h-12 flex-row items-center gap-3">
        <Icon icon={icon} color={error ? 'negative' : 'muted'} size={20} />
        <Text aria-hidden tone="muted">
          {label}
        </Text>
        <BareInput
          aria-label={label}
          placeholder={t('common.optional')}
          returnKeyType="done"
          value={field.state.value}
          onChangeText={field.handleChange}
          className={cx('min-h-12 flex-1 py-3 text-right', field.state.value !== '' && 'font-medium')}
          {...inputProps}
        />
        {suffix !== undefined && field.state.value !== '' && <Text className="-ml-2 font-medium">{suffix}</Text>}
      </View>
      <FieldMessage error={error} className="pb-2" />
    </View>
  );
}
