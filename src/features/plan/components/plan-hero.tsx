import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';
import { formatFullDate } from '@/domain/date-format';
import { useLanguage } from '@/i18n/use-language';
import { useThemeColor } from '@/theme/use-theme-colors';
import { getLastPaidDayKey, type PlanStatus } from '../plan-status';

const ROAD_PATH = 'M30 200C40 130 130 150 124 90S110 20 180 -10';

function useHeroTexts(status: PlanStatus): { title: string; message: string } {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const lastDayKey = getLastPaidDayKey(account);
  const date = lastDayKey && formatFullDate(lastDayKey, language);

  if (account.user.role === 'driver') {
    const title = t(status === 'pro' ? 'plan.hero.driverProTitle' : 'plan.hero.driverFreeTitle');
    return { title, message: t('plan.hero.driverMessage', { name: account.ownerName }) };
  }
  if (status === 'pro') {
    return { title: t('plan.hero.proTitle'), message: date ? t('plan.hero.until', { date }) : t('plan.hero.noExpiry') };
  }
  return {
    title: t(status === 'lapsed' ? 'plan.hero.lapsedTitle' : 'plan.hero.freeTitle'),
    message: date ? t('plan.hero.lapsedOn', { date }) : t('plan.hero.freeMessage'),
  };
}

export function PlanHero({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useHeroTexts(status);
  const roadColor = useThemeColor('onAccent');
  return (
    <View className="gap-1 overflow-hidden rounded-card bg-accent p-4.5">
      <View aria-hidden className="absolute inset-y-0 right-0 w-40">
        <Svg width="100%" height="100%" viewBox="0 0 160 180" preserveAspectRatio="xMaxYMid slice">
          <Path d={ROAD_PATH} fill="none" stroke={roadColor} strokeWidth={44} opacity={0.1} />
          <Path d={ROAD_PATH} fill="none" stroke={roadColor} strokeWidth={3} strokeDasharray="12 10" opacity={0.25} />
        </Svg>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon icon={Crown} color="onAccent" size={20} />
        <Text variant="label" tone="onAccent">
          {t('plan.hero.name')}
        </Text>
      </View>
      <Text role="heading" variant="title" tone="onAccent" className="pr-6">
        {title}
      </Text>
      <Text tone="onAccent">{message}</Text>
    </View>
  );
}
