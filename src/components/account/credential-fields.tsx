import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/generated/limits';
import { FormTextField } from '../form/form-fields';
import { IconButton } from '../ui/icon-button';
import type { TextFieldProps } from '../ui/text-field';

/** Each field here goes inside a `form.AppField`. */
type FieldProps = Partial<TextFieldProps>;

export function NameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { min: LIMITS.minPasswordLength }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          variant="plain"
          color="muted"
          className="-mr-3"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
