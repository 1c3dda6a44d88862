import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from './go-back';
import { EmptyState } from './ui/empty-state';
import { Screen } from './ui/screen';
import { StackHeader } from './ui/screen-header';

export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon={SearchX}
        title={t('common.missing.title')}
        message={t('common.missing.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
