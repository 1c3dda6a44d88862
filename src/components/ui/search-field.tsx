import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { BareInput } from './bare-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { IsInSheetContext } from './sheet';

const MAX_QUERY_LENGTH = 100;

const frameStyles = tv({
  base: 'min-h-12 flex-row items-center gap-2.5 rounded-full bg-card pl-4',
  variants: { isInSheet: { true: 'bg-inset' } },
});

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  onFocus?: () => void;
  className?: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={frameStyles({ isInSheet: use(IsInSheetContext), className })}>
      <Icon icon={Search} color="muted" size={20} />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        className="flex-1 self-stretch"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          variant="plain"
          color="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
