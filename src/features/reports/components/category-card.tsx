import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { MoneyText } from '@/components/money-text';
import { openHistory } from '@/components/open-history';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { useCategoryName } from '@/components/use-category-name';
import { formatPercent } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import type { CategoryTotal } from '@/domain/report-summary';
import { useLanguage } from '@/i18n/use-language';
import { useThemeColors } from '@/theme/use-theme-colors';

const MIN_SHOWN_FRACTION = 0.01;

export function CategoryCard({ period, categories }: { period: Period; categories: CategoryTotal[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useThemeColors();
  const getCategoryName = useCategoryName();

  return (
    <Card className="pb-2">
      <Text role="heading" variant="heading">
        {t('reports.categories')}
      </Text>
      <View aria-hidden className="mt-3 mb-2 h-3 flex-row gap-0.5 overflow-hidden">
        {categories.map(({ categoryId, fraction }) => (
          <View
            key={categoryId}
            className="min-w-1 rounded-sm"
            style={{ flex: fraction * 100, backgroundColor: colors[getCategoryAppearance(categoryId).color] }}
          />
        ))}
      </View>
      {categories.map(({ categoryId, amountCents, fraction }) => (
        <PressableScale
          key={categoryId}
          className="min-h-12 flex-row items-center gap-2.5"
          onPress={() => openHistory(period, 'expense', categoryId)}
        >
          <Icon {...getCategoryAppearance(categoryId)} size={20} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-1">
            <Text numberOfLines={1} className="max-w-full">
              {getCategoryName(categoryId)}
            </Text>
            <Text variant="secondary" tone="muted" className="tabular-nums">
              {(fraction < MIN_SHOWN_FRACTION ? '<' : '') +
                formatPercent(Math.max(fraction, MIN_SHOWN_FRACTION), language)}
            </Text>
          </View>
          <MoneyText cents={amountCents} />
        </PressableScale>
      ))}
    </Card>
  );
}
