import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card';
import { MotionView } from './motion-view';

/** Stands in for cards of the given heights, in dp, during the first load. */
export function SkeletonCards({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <Card key={index} className="overflow-hidden" style={{ height }}>
          <MotionView
            from={{ opacity: 1 }}
            animate={{ opacity: 0.4 }}
            transition={{ type: 'timing', duration: 800, loop: true }}
          >
            <View className="h-4 w-2/5 rounded-full bg-border" />
            <View className="mt-3 h-7 w-3/4 rounded-full bg-border" />
          </MotionView>
        </Card>
      ))}
    </View>
  );
}
