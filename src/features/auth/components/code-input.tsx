import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { LIMITS } from '@/api/generated/limits';
import { BareInput } from '@/components/ui/bare-input';
import { Text } from '@/components/ui/text';
import { extractSignInCode } from '../typed-codes';

const cellStyles = tv({
  base: 'min-h-16 flex-1 items-center justify-center rounded-tile border-2 border-transparent bg-card',
  variants: { isInvalid: { true: 'border-negative' }, isNext: { true: 'border-accent' } },
});

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input lies over the cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
          <View key={index} className={cellStyles({ isInvalid, isNext: !isInvalid && index === code.length })}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <BareInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        // Not 0: iOS sends no touches to a view with an opacity below 1%.
        className="absolute inset-0 text-transparent opacity-2"
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
      />
    </View>
  );
}
