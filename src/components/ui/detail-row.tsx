import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { getLineFitProps, Text } from './text';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string | null;
  /** Shown muted while `value` is null. */
  placeholder?: string;
  error?: string;
  onPress?: () => void;
}

/** A label with its value on the right. With `onPress` it is a form field that opens a picker. */
export function DetailRow({ icon, label, value, placeholder = '', error, onPress }: DetailRowProps): ReactElement {
  const Container = onPress ? PressableScale : View;
  return (
    <View>
      <Container
        accessible
        aria-label={`${label}: ${value ?? placeholder}`}
        className="min-h-12 flex-row items-center gap-3 py-2"
        {...(onPress && { onPress })}
      >
        <Icon icon={icon} color={error ? 'negative' : 'muted'} size={20} />
        <Text tone="muted" className="shrink">
          {label}
        </Text>
        <Text
          tone={value === null ? 'muted' : 'foreground'}
          {...getLineFitProps(value ?? placeholder)}
          className={value === null ? 'min-w-20 flex-1 text-right' : 'min-w-20 flex-1 text-right font-medium'}
        >
          {value ?? placeholder}
        </Text>
      </Container>
      {error !== undefined && <FieldMessage error={error} className="pb-2" />}
    </View>
  );
}
