import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/data/hooks/use-records';
import { formatPhoneNumber } from '@/domain/phone-numbers';
import type { Client } from '@/domain/records';
import { formatTaxId } from '@/domain/tax-ids';
import { compareNames } from '@/domain/text-folding';
import { RecordListFrame } from '../list/record-list-frame';
import { RowDetails } from '../list/row-details';
import { getEditPath } from '../registry-types';

function ClientRow({ record: client }: { record: Client }): ReactElement {
  const { id, name, taxId, phone } = client;
  return (
    <ListRow
      leading={<Avatar isOnCard name={name} />}
      title={name}
      subtitle={
        <RowDetails record={client} parts={[taxId && formatTaxId(taxId)]}>
          {phone ? (
            <Text variant="secondary" tone="muted">
              {formatPhoneNumber(phone)}
            </Text>
          ) : null}
        </RowDetails>
      }
      onPress={() => router.push(getEditPath('client', id))}
    />
  );
}

export function ClientListScreen(): ReactElement {
  const clients = useRecords('client');
  const sortedClients = useMemo(() => [...clients].sort((a, b) => compareNames(a.name, b.name)), [clients]);
  return (
    <RecordListFrame
      type="client"
      records={sortedClients}
      row={ClientRow}
      getSearchText={({ name, taxId, phone }) => [name, taxId, phone].join(' ')}
    />
  );
}
