import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeStateSuffix } from '@/domain/cities';
import type { Trip } from '@/domain/records';
import { Icon } from './ui/icon';
import { Text, type TextProps } from './ui/text';

export function RouteTitle({
  trip,
  variant = 'heading',
}: {
  trip: Pick<Trip, 'originName' | 'destName'>;
  variant?: TextProps['variant'];
}): ReactElement {
  const { t } = useTranslation();
  const origin = removeStateSuffix(trip.originName);
  const destination = removeStateSuffix(trip.destName);
  return (
    <View
      accessible
      aria-label={t('common.route', { origin, destination })}
      className="flex-1 flex-row flex-wrap items-center gap-x-1.5"
    >
      <Text variant={variant} numberOfLines={1} className="max-w-full">
        {origin}
      </Text>
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon icon={ArrowRight} size={16} />
        <Text variant={variant} numberOfLines={1} className="shrink">
          {destination}
        </Text>
      </View>
    </View>
  );
}
