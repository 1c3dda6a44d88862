import Building2 from 'lucide-react-native/icons/building-2';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedPreview } from '@/components/locked-preview';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProfitBar } from './profit-bar';

const SAMPLE_FRACTIONS = [1, 0.66, 0.38];

/** The preview has shapes only: a sample amount could be taken for the user's own. */
export function LockedBreakdown({ dimension }: { dimension: 'truck' | 'client' }): ReactElement {
  const { t } = useTranslation();
  return (
    <LockedPreview title={t(`reports.locked.${dimension}.title`)} message={t(`reports.locked.${dimension}.message`)}>
      {SAMPLE_FRACTIONS.map((fraction) => (
        <Card key={fraction} className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile icon={dimension === 'truck' ? Truck : Building2} />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/4 rounded-full bg-muted opacity-50" />
              <View className="h-2.5 w-1/2 rounded-full bg-border" />
            </View>
            <View className="h-3.5 w-16 rounded-full bg-positive opacity-60" />
          </View>
          <ProfitBar fraction={fraction} color="accent" />
        </Card>
      ))}
    </LockedPreview>
  );
}
