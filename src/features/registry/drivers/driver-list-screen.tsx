import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';
import { compareNames } from '@/domain/text-folding';
import { RecordListFrame } from '../list/record-list-frame';
import { RowDetails } from '../list/row-details';
import { useDriverAccess } from './use-driver-access';
import { useLicenceStatus } from './use-licence-status';

function DriverRow({ record: driver }: { record: Driver }): ReactElement {
  const { t } = useTranslation();
  const access = useDriverAccess(driver);
  const licence = useLicenceStatus()(driver.licenceExpiry);
  const name = driver.name || t('registry.driver.unnamed');
  return (
    <ListRow
      leading={<Avatar isOnCard name={name} />}
      title={name}
      subtitle={
        <RowDetails record={driver} parts={[t(`registry.driver.access.${access}`)]}>
          {licence.isWarning && !driver.archived && (
            <Text variant="secondary" tone={licence.tone} className="font-medium">
              {licence.text}
            </Text>
          )}
        </RowDetails>
      }
      trailing={access === 'you' ? <Badge label={t('registry.driver.you')} tone="accent" /> : undefined}
      onPress={() => router.push(`/registry/drivers/${driver.id}`)}
    />
  );
}

export function DriverListScreen(): ReactElement {
  const { driverId } = useAccount().user;
  const drivers = [...useRecords('driver')].sort(
    (a, b) => Number(b.id === driverId) - Number(a.id === driverId) || compareNames(a.name, b.name),
  );
  return <RecordListFrame type="driver" records={drivers} row={DriverRow} getSearchText={({ name }) => name} />;
}
