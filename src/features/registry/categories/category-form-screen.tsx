import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { goBack } from '@/components/go-back';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCategoryName } from '@/components/use-category-name';
import { isRecordInUse } from '@/data/commands/record-usage';
import { useRecords, useRecordSelector } from '@/data/hooks/use-records';
import { isBuiltInCategoryId } from '@/domain/categories';
import { RecordFormFrame } from '../form/record-form-frame';
import { EditRecordLoader, NewRecordLoader, type RecordFormProps } from '../form/record-form-loader';
import { type CategoryValues, createCategorySchema, parseCategoryValues } from './category-values';

const KINDS = ['expense', 'revenue'] as const;

function CategoryForm({ recordId, record }: RecordFormProps<'category'>): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const isInUse = useRecordSelector((records) => isRecordInUse(records, 'category', recordId));
  const otherCategories = useRecords('category')
    .filter(({ id }) => id !== recordId)
    .map(({ id, archived }) => ({ name: getCategoryName(id), archived }));
  const [defaultValues] = useState<CategoryValues>({ name: record?.name ?? '', kind: record?.kind ?? 'expense' });
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: createCategorySchema(useSchemaContext(), otherCategories) },
  });
  const kindOptions = KINDS.map((value) => ({ value, label: t(`common.${value}`) }));
  const kindFixedMessage = t('registry.category.kindFixed', { kind: t(`common.${defaultValues.kind}`) });

  return (
    <RecordFormFrame type="category" recordId={recordId} record={record} form={form} parseValues={parseCategoryValues}>
      {isInUse ? (
        <Banner icon={Lock} tone="accent" message={kindFixedMessage} />
      ) : (
        <form.Field name="kind">
          {(field) => (
            <SegmentedControl options={kindOptions} value={field.state.value} onChange={field.handleChange} />
          )}
        </form.Field>
      )}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('registry.name')}
            placeholder={t('registry.category.nameExample')}
            hint={t('registry.category.nameHint')}
            autoFocus={!record}
            autoComplete="off"
            enterKeyHint="done"
          />
        )}
      </form.AppField>
    </RecordFormFrame>
  );
}

export function NewCategoryScreen(): ReactElement {
  return <NewRecordLoader type="category" form={CategoryForm} />;
}

export function EditCategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const getCategoryName = useCategoryName();
  if (!isBuiltInCategoryId(id)) return <EditRecordLoader type="category" form={CategoryForm} />;
  return (
    <Screen header={<StackHeader isForm title={getCategoryName(id)} />}>
      <EmptyState
        icon={Lock}
        title={t('registry.category.builtInTitle')}
        message={t('registry.category.builtInMessage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
