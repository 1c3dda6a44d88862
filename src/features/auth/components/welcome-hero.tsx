import Fuel from 'lucide-react-native/icons/fuel';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HeroAmount } from '@/components/hero-amount';
import { MoneyText } from '@/components/money-text';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { HeroMap } from './hero-map';

const EXAMPLE_PROFIT_CENTS = 1_220_160;
const EXAMPLE_EXPENSE_CENTS = -62_000;
/** On a shorter window, in dp at the default font size, the example's entry would push the headline off the screen. */
const MIN_FULL_HERO_WINDOW_HEIGHT = 760;

/** The product in one picture: a spoken expense lands on a trip and updates what is left. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const showsEntry = height / fontScale >= MIN_FULL_HERO_WINDOW_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={t('auth.welcome.hero.label')}
      className="grow overflow-hidden rounded-sheet bg-card"
    >
      <View className="-mb-6 min-h-32 grow">
        <View className="absolute inset-0">
          <HeroMap />
        </View>
        <View className="m-3 flex-row items-center gap-2 self-end rounded-card rounded-br-md bg-accent px-3.5 py-2.5">
          <Icon icon={Mic} color="onAccent" size={18} />
          <Text tone="onAccent" className="font-medium">
            {t('auth.welcome.hero.speech')}
          </Text>
        </View>
      </View>
      <Card className="m-2.5 gap-2 bg-inset px-4 py-3">
        <View>
          <Text variant="secondary" tone="muted">
            {t('auth.welcome.hero.profit')}
          </Text>
          <HeroAmount cents={EXAMPLE_PROFIT_CENTS} />
        </View>
        {showsEntry && (
          <>
            <Divider />
            <View className="flex-row items-center gap-3 pt-1">
              <IconTile icon={Fuel} color="fuel" />
              <View className="flex-1">
                <Text variant="label">{t('common.categories.fuel')}</Text>
                <Text variant="secondary" tone="positive">
                  {t('auth.welcome.hero.saved')}
                </Text>
              </View>
              <MoneyText cents={EXAMPLE_EXPENSE_CENTS} meaning="flow" />
            </View>
          </>
        )}
      </Card>
    </View>
  );
}
