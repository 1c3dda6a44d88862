import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { goBack } from '@/components/go-back';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useCommand } from '@/components/use-command';
import type { RecordInput } from '@/data/commands/record-input';
import { saveRecord, updateRecord } from '@/data/commands/save-record';
import { useServices } from '@/services/services';
import { RecordNotices } from '../components/record-notices';
import { REGISTRY_SECTIONS, type RegistryRecord, type RegistryType } from '../registry-types';
import { RecordActions } from './record-actions';

type Fields = RecordInput<RegistryType>;

interface RecordFormFrameProps<Values> {
  type: RegistryType;
  recordId: string;
  record?: RegistryRecord;
  form: AnyFormApi;
  /** Converts valid form values to the record's fields. */
  parseValues: (values: Values) => Fields;
  children: ReactNode;
}

/** An edit writes only these, so it keeps what a sync changed while the form was open. */
function pickEditedFields(fields: Fields, initialFields: Record<string, unknown>): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== initialFields[name]));
}

/** What every registry form has around its fields: notices, Save, Archive, Delete and the leave guard. */
export function RecordFormFrame<Values>({
  type,
  recordId,
  record,
  form,
  parseValues,
  children,
}: RecordFormFrameProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { runCommand, runUndoableCommand } = useCommand();
  const params = useLocalSearchParams<{ id?: string; next?: string }>();
  const leaveForm = useLeaveGuard(form);
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSavedRef = useRef(false);
  const listPath = REGISTRY_SECTIONS[type].path;

  function saveFields(fields: Fields): boolean {
    const message = t(`registry.types.${type}.saved`);
    if (record) {
      const patch = pickEditedFields(fields, parseValues(form.options.defaultValues));
      return Boolean(runUndoableCommand(message, (session) => updateRecord(session, type, recordId, patch)));
    }
    const input = { ...fields, id: recordId };
    const returnsToList = params.id === undefined && params.next !== 'trip' && type !== 'driver';
    if (returnsToList) return Boolean(runUndoableCommand(message, (session) => saveRecord(session, type, input)));

    // No Undo here: the next screen, a trip form or the driver's invite, depends on the record.
    const isSaved = Boolean(runCommand((session) => saveRecord(session, type, input)));
    if (isSaved) haptics.playFeedback('success');
    return isSaved;
  }

  function navigateAfterSave(): void {
    if (params.next === 'trip') router.replace('/trips/new');
    else if (type === 'driver' && !record) router.replace(`${listPath}/${recordId}`);
    else goBack();
  }

  function navigateAfterDelete(): void {
    // A driver's form lies above their profile, which is gone too.
    if (type === 'driver') router.dismissTo(listPath);
    else goBack();
  }

  async function submitForm(): Promise<void> {
    await form.handleSubmit();
    if (!form.state.isValid || isSavedRef.current) return;
    isSavedRef.current = saveFields(parseValues(form.state.values));
    if (isSavedRef.current) leaveForm(navigateAfterSave);
  }

  return (
    <Screen
      header={<StackHeader isForm title={t(`registry.types.${type}.${record ? 'editTitle' : 'newTitle'}`)} />}
      footer={
        <>
          {!isValid && <FieldMessage error={t('registry.checkFields')} className="text-center" />}
          <Button label={t('common.save')} onPress={() => void submitForm()} />
        </>
      }
    >
      {record && <RecordNotices type={type} record={record} />}
      {children}
      {record && <RecordActions type={type} record={record} onDeleted={() => leaveForm(navigateAfterDelete)} />}
    </Screen>
  );
}
