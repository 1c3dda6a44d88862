import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SyncMark } from '@/components/sync-mark';
import { Text } from '@/components/ui/text';
import type { RegistryRecord } from '../registry-types';

interface RowDetailsProps {
  record: RegistryRecord;
  /** Empty parts are left out. */
  parts?: readonly (string | null)[];
  children?: ReactNode;
}

/** The lines under a row's title, ending with the record's sync mark. */
export function RowDetails({ record, parts = [], children }: RowDetailsProps): ReactElement {
  const text = parts.filter(Boolean).join(' · ');
  return (
    <View>
      {text !== '' && (
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {text}
        </Text>
      )}
      {children}
      <SyncMark record={record} />
    </View>
  );
}
