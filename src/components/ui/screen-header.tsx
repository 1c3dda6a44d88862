import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '../go-back';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A form closes with a cross; any other pushed screen goes back with a chevron. */
export function StackHeader({
  title,
  subtitle,
  trailing,
  isForm = false,
}: HeaderProps & { subtitle?: string; isForm?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={isForm ? X : ChevronLeft} label={t(isForm ? 'common.close' : 'common.back')} onPress={goBack} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" tone="muted" className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12 flex-row gap-2">{trailing}</View>
    </View>
  );
}
