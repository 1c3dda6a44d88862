import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';
import { createTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { Chip } from '@/components/ui/chip';
import type { RecordInput } from '@/data/commands/record-input';
import { useRecords } from '@/data/hooks/use-records';
import { normalizePlate } from '@/domain/plates';
import { RecordFormFrame } from '../form/record-form-frame';
import { EditRecordLoader, NewRecordLoader, type RecordFormProps } from '../form/record-form-loader';
import { PlateField } from './plate-field';
import { createPlateSchema } from './plate-schema';

const SUGGESTED_TYPES = [
  'grain',
  'box',
  'curtain',
  'tipper',
  'tank',
  'double',
  'refrigerated',
  'flatbed',
  'container',
] as const;

function parseTrailerValues({ plate, type }: { plate: string; type: string }): RecordInput<'trailer'> {
  return { plate: normalizePlate(plate), type: type.trim() };
}

function TrailerForm({ recordId, record }: RecordFormProps<'trailer'>): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const plateSchema = createPlateSchema(context, useRecords('trailer'), recordId);
  const [defaultValues] = useState({ plate: record?.plate ?? '', type: record?.type ?? '' });
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: z.object({ plate: plateSchema, type: createTextSchema(context) }) },
  });
  const suggestions = SUGGESTED_TYPES.map((key) => t(`registry.trailer.suggestions.${key}`));

  return (
    <RecordFormFrame type="trailer" recordId={recordId} record={record} form={form} parseValues={parseTrailerValues}>
      <form.AppField name="plate">{() => <PlateField autoFocus={!record} enterKeyHint="done" />}</form.AppField>
      <form.AppField name="type">
        {(field) => (
          <>
            <field.TextField
              label={t('registry.trailer.type')}
              placeholder={t('registry.trailer.typePlaceholder')}
              enterKeyHint="done"
            />
            <View className="flex-row flex-wrap gap-2">
              {suggestions.map((suggestion) => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  isSelected={suggestion === field.state.value}
                  onPress={() => field.handleChange(suggestion)}
                />
              ))}
            </View>
          </>
        )}
      </form.AppField>
    </RecordFormFrame>
  );
}

export function NewTrailerScreen(): ReactElement {
  return <NewRecordLoader type="trailer" form={TrailerForm} />;
}

export function EditTrailerScreen(): ReactElement {
  return <EditRecordLoader type="trailer" form={TrailerForm} />;
}
