import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoadGate } from '@/components/first-load';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { useRecord } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import type { RecordsByType } from '@/domain/records';
import { getUpgradePath, type RegistryType } from '../registry-types';

export interface RecordFormProps<Type extends RegistryType> {
  /** Fixed while the form is open, so that a repeated save gives one record. */
  recordId: string;
  /** undefined for a new record. */
  record?: RecordsByType[Type];
}

interface LoaderProps<Type extends RegistryType> {
  type: Type;
  form: ComponentType<RecordFormProps<Type>>;
}

function NewRecord<Type extends RegistryType>({ type, form: Form }: LoaderProps<Type>): ReactElement {
  const session = useUserSession();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Both are read once: saving fills the plan's limit and takes the id.
  const [upgradePath] = useState(() => getUpgradePath(session, type));
  const [recordId] = useState(() => (id && !session.records.getRecord(type, id) ? id : session.createId()));
  return upgradePath ? <Redirect href={upgradePath} /> : <Form recordId={recordId} />;
}

function StoredRecord<Type extends RegistryType>({
  type,
  form: Form,
  title,
}: LoaderProps<Type> & { title: string }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const currentRecord = useRecord(type, id);
  // The form outlives its record: it is still closing after a delete, and may hold typed text.
  const [openedRecord] = useState(currentRecord);
  const record = currentRecord ?? openedRecord;
  return record ? <Form key={id} recordId={id} record={record} /> : <MissingRecordScreen title={title} />;
}

/** Opens `form` for a new record, whose id the route's `id` may give, or the Plan screen at the plan's limit. */
export function NewRecordLoader<Type extends RegistryType>(props: LoaderProps<Type>): ReactElement {
  const { t } = useTranslation();
  const type: RegistryType = props.type;
  return (
    <FirstLoadGate title={t(`registry.types.${type}.newTitle`)}>
      <NewRecord {...props} />
    </FirstLoadGate>
  );
}

/** Opens `form` for the record that the route's `id` names. */
export function EditRecordLoader<Type extends RegistryType>(props: LoaderProps<Type>): ReactElement {
  const { t } = useTranslation();
  const type: RegistryType = props.type;
  const title = t(`registry.types.${type}.editTitle`);
  return (
    <FirstLoadGate title={title}>
      <StoredRecord {...props} title={title} />
    </FirstLoadGate>
  );
}
