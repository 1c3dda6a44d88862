import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { useIsFirstLoad } from '@/components/first-load';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useCategoryName } from '@/components/use-category-name';
import { formatMoney } from '@/domain/money';
import type { Draft } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

interface ClosedDraftCardProps {
  draft: Draft;
  /** Its record was saved and then deleted; otherwise it was discarded. */
  isDeleted: boolean;
  undoButton: ReactNode;
}

export function ClosedDraftCard({ draft, isDeleted, undoButton }: ClosedDraftCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getCategoryName = useCategoryName();
  // Before the first pull ends, a missing record may only not have arrived.
  const isFirstLoad = useIsFirstLoad();
  const amount = draft.amountCents === null ? null : formatMoney(draft.amountCents, language);
  const missingStatus = t(isFirstLoad ? 'common.loading' : 'assistant.saved.deleted');
  return (
    <Card className="gap-2 p-3.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={getCategoryAppearance(draft.categoryId).icon} color="other" />
        <View className="flex-1">
          <Text tone="muted" className="font-medium line-through">
            {[getCategoryName(draft.categoryId), amount].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="secondary" tone="muted">
            {isDeleted ? missingStatus : t('assistant.saved.discarded')}
          </Text>
        </View>
      </View>
      {!isDeleted && undoButton}
    </Card>
  );
}
