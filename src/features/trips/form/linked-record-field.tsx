import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldError, useFieldContext } from '@/components/form/form-context';
import { DetailRow } from '@/components/ui/detail-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { canAddRecord } from '@/data/commands/plan-limits';
import { useRecord, useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import { compareStrings, foldText } from '@/domain/text-folding';
import { getLinkedRecordName, LINKED_RECORD_ICONS, type LinkedRecord, type LinkedRecordType } from '../linked-records';

function getDescription(record: LinkedRecord): string {
  if ('model' in record) return record.model;
  return 'type' in record ? record.type : '';
}

/** An archived record is listed only while it is the selected one. */
function listOptions(records: readonly LinkedRecord[], selectedId: string | null): Option<string | null>[] {
  return records
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map((record) => ({
      value: record.id,
      label: getLinkedRecordName(record),
      description: getDescription(record) || undefined,
    }))
    .sort((first, second) => compareStrings(foldText(first.label), foldText(second.label)));
}

/** Returns the function that opens the registry's form above this one. `onCreated` runs once the record is saved. */
function useRecordCreation(type: LinkedRecordType, onCreated: (id: string) => void): () => void {
  const session = useUserSession();
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const createdId = useRecord(type, requestedId)?.id;
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId !== undefined) handleCreated(createdId);
  }, [createdId]);

  return () => {
    if (type === 'truck' && !canAddRecord(session, type)) return router.push('/plan?reason=trucks');
    const id = session.createId();
    setRequestedId(id);
    router.push(`/registry/${type}s/new?id=${id}`);
  };
}

interface LinkedRecordFieldProps {
  type: LinkedRecordType;
  isReadOnly?: boolean;
}

export function LinkedRecordField({ type, isReadOnly = false }: LinkedRecordFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string | null>();
  const selectedId = field.state.value;
  const selectedRecord = useRecord(type, selectedId);
  const records = useRecords(type);
  const [isOpen, setIsOpen] = useState(false);
  const openCreationForm = useRecordCreation(type, field.handleChange);
  const label = t(`trips.fields.${type}`);
  const isOptional = type === 'trailer' || type === 'client';
  const emptyOptions = isOptional ? [{ value: null, label: t(`trips.form.none.${type}`) }] : [];

  return (
    <>
      <DetailRow
        icon={LINKED_RECORD_ICONS[type]}
        label={label}
        value={selectedRecord ? getLinkedRecordName(selectedRecord) : null}
        placeholder={t(isOptional ? 'common.optional' : 'common.choose')}
        error={getFieldError(field)}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[...emptyOptions, ...listOptions(records, selectedId)]}
        value={selectedId}
        onSelect={field.handleChange}
        createAction={
          type === 'driver' ? undefined : { label: t(`trips.form.create.${type}`), onPress: openCreationForm }
        }
      />
    </>
  );
}
