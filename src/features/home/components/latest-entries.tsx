import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '@/components/entry-row';
import { ListCard } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { useLatestEntries } from '@/data/hooks/use-entries';

const ENTRY_COUNT = 5;

export function LatestEntries(): ReactElement | null {
  const { t } = useTranslation();
  const entries = useLatestEntries(ENTRY_COUNT);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('home.latestEntries')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/history') }}
      />
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
