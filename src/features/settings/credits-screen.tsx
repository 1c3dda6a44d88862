import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { NO_BREAK_SPACE } from '@/domain/numbers';

const CREDITS = [
  { name: 'GeoNames', use: 'cityPositions', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'IBGE', use: 'cityNames', licence: null, url: 'https://www.ibge.gov.br' },
  { name: 'OpenStreetMap', use: 'routes', licence: 'ODbL', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'PaddleOCR', use: 'reading', licence: 'Apache 2.0', url: 'https://github.com/PaddlePaddle/PaddleOCR' },
  { name: 'Outfit', use: 'typeface', licence: 'SIL OFL 1.1', url: 'https://github.com/Outfitio/Outfit-Fonts' },
  { name: 'Lucide', use: 'icons', licence: 'ISC, MIT', url: 'https://lucide.dev/license' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.credits.title')} />}>
      <Text tone="muted" className="px-1">
        {t('settings.credits.intro')}
      </Text>
      <ListCard>
        {CREDITS.map(({ name, use, licence, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[t(`settings.credits.uses.${use}`), licence?.replace(/ /g, NO_BREAK_SPACE)]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Icon icon={ExternalLink} color="muted" size={20} />}
            onPress={() => void openURL(url)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
