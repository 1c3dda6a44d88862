import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RoadIllustration } from '@/components/ui/road-illustration';
import { Text } from '@/components/ui/text';

const EXAMPLES = [
  { name: 'fuel', categoryId: 'fuel' },
  { name: 'toll', categoryId: 'toll' },
  { name: 'advance', categoryId: 'freight' },
] as const;

/** In dp. On a shorter screen the examples need the illustration's room. */
const MIN_ILLUSTRATED_HEIGHT = 740;

export function WelcomeCard({ onSelectExample }: { onSelectExample: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="gap-2 px-5 pb-3">
      <Card className="mb-1 gap-4">
        {height >= MIN_ILLUSTRATED_HEIGHT && <RoadIllustration signIcon={Sparkles} />}
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('assistant.welcome.title')}
          </Text>
          <Text tone="muted">{t('assistant.welcome.message')}</Text>
        </View>
      </Card>
      {EXAMPLES.map(({ name, categoryId }) => {
        const text = t(`assistant.welcome.examples.${name}`);
        return (
          <PressableScale
            key={name}
            aria-label={text}
            className="flex-row items-center gap-3 rounded-card bg-card p-2.5"
            onPress={() => onSelectExample(text)}
          >
            <IconTile {...getCategoryAppearance(categoryId)} />
            <Text className="flex-1 font-medium">“{text}”</Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
