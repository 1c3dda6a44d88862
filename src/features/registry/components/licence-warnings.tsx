import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/data/hooks/use-records';
import { compareStrings } from '@/domain/text-folding';
import { useLicenceStatus } from '../drivers/use-licence-status';
import { getEditPath } from '../registry-types';

/** The active drivers whose licence has expired or soon will, earliest first. */
export function LicenceWarnings(): ReactElement | null {
  const { t } = useTranslation();
  const describeLicence = useLicenceStatus();
  const warnings = useRecords('driver')
    .map((driver) => ({ driver, licence: describeLicence(driver.licenceExpiry) }))
    .filter(({ driver, licence }) => licence.isWarning && !driver.archived)
    .sort((a, b) => compareStrings(a.driver.licenceExpiry ?? '', b.driver.licenceExpiry ?? ''));
  if (warnings.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('registry.hub.warnings')} />
      <ListCard>
        {warnings.map(({ driver, licence }) => (
          <ListRow
            key={driver.id}
            leading={<IconTile icon={IdCard} color={licence.tone} />}
            title={driver.name}
            subtitle={
              <Text variant="secondary" tone={licence.tone} className="font-medium">
                {licence.text}
              </Text>
            }
            onPress={() => router.push(getEditPath('driver', driver.id))}
          />
        ))}
      </ListCard>
    </>
  );
}
